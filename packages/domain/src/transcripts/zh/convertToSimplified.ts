/**
 * Traditional and Simplified pairs for the characters that the Chinese phrase tables use. A phrase
 * that introduces a character with a different Traditional form needs its pair here.
 */
const CHARACTER_PAIRS = `
  乾干 亂乱 佈布 來来 侷局 係系 個个 們们 側侧 傘伞 備备 傢家 傷伤 價价 優优 兒儿 兩两 別别
  剋克 剛刚 劃划 劇剧 劑剂 勁劲 動动 務务 匯汇 厠厕 厤历 厲厉 參参 員员 問问 喚唤 喫吃 單单
  喲哟 嗎吗 嘍喽 嘔呕 噴喷 噹当 嚨咙 嚴严 囉啰 圍围 堅坚 報报 塊块 塗涂 壓压 壞坏 夠够 夾夹
  妳你 婦妇 媽妈 孫孙 實实 寫写 將将 尋寻 對对 屬属 島岛 帶带 幫帮 幹干 幾几 廁厕 弔吊 強强
  彆别 彈弹 彎弯 彔录 彙汇 後后 從从 復复 悶闷 應应 揚扬 換换 搖摇 搶抢 摺折 撐撑 撥拨 撲扑
  擔担 擡抬 斷断 昇升 時时 暈晕 暢畅 暫暂 曆历 曬晒 會会 東东 査查 極极 榦干 樂乐 樓楼 標标
  樣样 檯台 歷历 歸归 殭僵 殺杀 氣气 沒没 沖冲 況况 洩泄 涼凉 減减 測测 準准 溝沟 溫温 溼湿
  滙汇 滾滚 滿满 漿浆 潔洁 澆浇 濃浓 濕湿 災灾 為为 無无 煉炼 煙烟 煩烦 熱热 燒烧 燙烫 爲为
  爾尔 牀床 狀状 獃呆 現现 畢毕 當当 痠酸 癇痫 癲癫 發发 盃杯 盜盗 睏困 確确 禍祸 禮礼 種种
  穩稳 窩窝 筆笔 箇个 節节 約约 納纳 絆绊 結结 絞绞 絡络 給给 絨绒 經经 綫线 維维 緊紧 線线
  緩缓 練练 緻致 繫系 繼继 續续 纔才 習习 聞闻 聯联 聲声 聽听 脈脉 脣唇 腦脑 腫肿 腳脚 膠胶
  臉脸 臟脏 臺台 與与 舉举 華华 菸烟 著着 葯药 蓋盖 蔘参 薦荐 藥药 蘋苹 處处 號号 衕同 衛卫
  衝冲 袷夹 裏里 補补 裡里 複复 褲裤 見见 視视 覺觉 觸触 計计 訊讯 訓训 託托 記记 訴诉 診诊
  註注 試试 話话 該该 認认 誒诶 誤误 說说 説说 誰谁 課课 調调 請请 諾诺 講讲 謝谢 識识 議议
  護护 讓让 貓猫 買买 費费 貼贴 賊贼 質质 購购 趕赶 車车 載载 輕轻 輩辈 轉转 辦办 農农 迴回
  這这 週周 進进 運运 過过 遲迟 還还 邊边 鄰邻 醣糖 醫医 針针 鈡钟 鈣钙 錄录 錠锭 錢钱 錯错
  録录 錶表 鍊炼 鍛锻 鍼针 鍾钟 鎖锁 鏇旋 鏡镜 鐘钟 長长 門门 閉闭 開开 間间 閨闺 闖闯 關关
  陞升 陣阵 陰阴 陽阳 隊队 隨随 險险 雙双 雞鸡 難难 雲云 電电 霧雾 靈灵 靜静 韆千 響响 項项
  順顺 須须 預预 頓顿 頭头 頻频 顆颗 題题 願愿 類类 顯显 風风 颱台 颳刮 飯饭 餅饼 餵喂 馬马
  驟骤 髒脏 體体 髮发 鬚须 鬧闹 魚鱼 鷄鸡 麪面 麫面 麯曲 麴曲 麵面 麼么 麽么 點点 黴霉 齒齿
  齣出
`;

const SIMPLIFIED_BY_TRADITIONAL = new Map(
  CHARACTER_PAIRS.trim()
    .split(/\s+/)
    .map(pair => [pair.charAt(0), pair.charAt(1)])
);

export function convertToSimplified(text: string): string {
  return text.replace(
    /[\u4e00-\u9fff]/g,
    character => SIMPLIFIED_BY_TRADITIONAL.get(character) ?? character
  );
}
