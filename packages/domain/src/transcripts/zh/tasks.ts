import type { TaskRules } from '../phraseTables';
import { MEDICINE } from './vocabulary';

const MEASUREMENT = '(血压|血糖|体温|体重|量|测)';
const EXERCISE = '(步|走|遛弯|遛(完|过)弯|运动|锻炼|操|拉伸|复健|康复|太极)';

export const tasks: TaskRules = {
  kinds: {
    medicine: { phrases: [MEDICINE, '针|片|丸|粒'] },
    measurement: { phrases: [MEASUREMENT] },
    pet: { phrases: ['猫|狗'] },
    housework: { phrases: ['浇|衣服|碗|锁'] },
    exercise: { phrases: [EXERCISE] },
    // "饭后吃了" is not about the meal.
    meal: { phrases: ['饭|餐'], exceptions: ['(饭|餐)[以|之](前|后|就|的时候|时)'] },
    drink: { phrases: ['水|牛奶'], exceptions: ['(用|就着|配[着])[温][开]水'] },
    personalCare: { phrases: ['洗|牙|刷|助听器'] },
  },
  dayPeriods: {
    morning: { phrases: ['早(上|晨|饭|餐)|(今|一)早|上午'] },
    afternoon: { phrases: ['(中|下)午|午(饭|餐)'] },
    evening: { phrases: ['晚(上|饭|餐)'] },
  },
  careRoutine: { phrases: [MEASUREMENT, EXERCISE, '(已经|过|是|对|杯|水喝) & 水'] },
};
