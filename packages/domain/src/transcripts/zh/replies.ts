import type { AnswerPhrases, ReplyPhrases } from '../phraseTables';
import { MEDICINE, NUMBER } from './vocabulary';

// Counts stop at four, because a larger one may report an overdose.
const AMOUNT = '[[这|那](一|两|二|三|四|1|2|3|4)[大](片|粒|颗|杯|滴|包|针|种)|(这|那)[个|些]]';
const QUALIFIER = '[降血压|降压|[高]血压|降糖|血糖|心脏|安眠|止痛|感冒|眼|中|西][的]';
const TODAY = '[今天|今早][一早|早上|早晨|上午|中午|下午|晚上|[早|午|晚](饭|餐)(前|后)]';
const THING = `(${TODAY}[我][的]${AMOUNT}(${QUALIFIER}${MEDICINE}|血压|血糖|体温|体重|[开]水|[早|午|中|晚](饭|餐)|牛奶|针|运动|锻炼|[体|早]操|复健|康复[训练]|散步|步|澡|牙|太极[拳]|事[情]|任务|助听器))`;
const VERB =
  '(吃|服用|服|喝|做|弄|办|量|测量|测|打|注射|滴|点|擦|涂|抹|贴|喷|吸|吞|练|散|洗|刷|戴|锻炼|运动|散步)';
const ADVERBS = '[刚刚|刚才|刚|早就|早|已经|已][全部|全|也][都][已经][有]';
const PREFIX = `[我]${TODAY}${ADVERBS}[[把]${THING}][我]${ADVERBS}`;
const RESULT = '(好|完|过|掉|下去|下|上|完成|完毕)';
const PERFECTIVE = '(了|啦|咯|喽|啰|嘞)';

const DURATION = `(一下[下|子]|[一]会|一阵[子]|片刻|(${NUMBER}|几)[个](分钟|小时|钟头))`;
const LATER = `([再](等|过|待|呆)[我]${DURATION}|${DURATION}[以|之]后|一会|等(等|下|一等)|稍(后|等|候)[${DURATION}]|(晚|迟)[一](点|些)[时候]|回头|(吃|看|忙)完[_][_][_][以|之][后](再|就)|饭后[再]|马上|这就|现在就|立刻)`;
const DO_TASK = `[去|来]${VERB}[${THING}]`;

export const replies: ReplyPhrases = {
  completion: [
    `${PREFIX}(吃|服用|服|喝|做|量|测|打|滴|点|擦|涂|贴|练|洗|锻炼|运动|散步)${PERFECTIVE}[${THING}][${PERFECTIVE}]`,
    `${PREFIX}${VERB}${RESULT}[${THING}]${PERFECTIVE}[${THING}]`,
    `${PREFIX}${VERB}${THING}${PERFECTIVE}`,
    `${PREFIX}${VERB}(过|完)[${THING}][的]`,
    `${PREFIX}(已经|已|刚刚|刚|有)${VERB}[${RESULT}][${THING}][的]`,
    `${PREFIX}(完成|搞定|搞好|处理好)[${PERFECTIVE}][${THING}]`,
    `${PREFIX}([出]去[过](散[过]步|走[过]|遛弯|运动)|(散[完]步|遛弯)回来|走(完|过)[路]|遛(完|过)弯)${PERFECTIVE}`,
    `${PREFIX}(吃|服)了(一|两|三|四)(片|粒|颗)`,
  ],
  affirmation: [
    '是[的]|对[的]|没错|当然[了]|确认|确定|确实|的确|正确|那当然|有|yes',
    '[我][已经|都](好|ok)(了|啦)',
  ],
  snooze: [
    `[我][${THING}]${LATER}[我|你|您][再|就][会][${DO_TASK}|去|来|说|好|[来](提醒|叫|问)[我][一下|一次]][吧|好吗|好不好|行吗|可以吗]`,
    `[再][给我]${DURATION}[吧]|(推迟|延后|延迟)[${DURATION}]`,
    `[我][现在](正在|正要|在|就|准备|要|去|会)${DO_TASK}[呢|的]|[我]现在${DO_TASK}`,
    '[我]现在(不行|不方便|没空|很忙)|[我][正][在]忙[着][呢]|[我]没空|快好了|不急|别急',
  ],
  decline: [
    `[我]${TODAY}[${THING}][我][还]没[有][来得及][(${VERB}|完成|去)[${RESULT}][${THING}]|好][呢]`,
    `[我][今天]不[想|要|用|愿意][${DO_TASK}|去][了]`,
    `[我]忘[记][了][${DO_TASK}][了]`,
    '不(是[的]|对|行)|当然(不|没有)|算了|别烦我|[我]找不到药[了]|药(没|找不到)了',
  ],
  // "好的" is filler because it agrees to do the task, and does not say that it is done.
  filler: [
    '嗯|啊|呀|哦|喔|噢|哎|唉|诶|欸|呃|啦|哈|嘛|耶|哟|那个|好[的]|行|ok|喂|kinbell|请',
    '麻烦[你|您]',
    '(谢谢|多谢|感谢)[你|您][的][提醒[我]|关心][了]|谢了|[你|您]放心[吧]|(别|不用)担心|对不起',
    '不好意思|[我]知道了',
  ],
};

export const answers: AnswerPhrases = {
  acceptance: [
    '好[的|吧]|行[吧]|可以[的]|要[的]|嗯|ok|没问题|需要|(麻烦|拜托)[你|您][了]|快[点]',
    '[帮我](加|添加|记|打|通知|联系|叫)[上|下|进去|电话][给][他|她|他们|家人][吧]',
  ],
  refusal: [
    '[先|暂时](不用|不要|不必|不需要|别)[加|打[电话]|通知|叫|麻烦][了]|不(好|可以)|取消',
    '[我]没事[了]|(以后|等会|晚点)再说',
  ],
};
