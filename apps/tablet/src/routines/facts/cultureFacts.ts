import type { Locale } from '@kinbell/domain';

export const CULTURE_FACTS: Record<Locale, string>[] = [
  {
    en: 'The Eiffel Tower grows a little taller in summer, because iron expands in the heat.',
    es: 'La torre Eiffel crece un poco en verano, porque el hierro se dilata con el calor.',
    zh: '铁受热会膨胀，所以埃菲尔铁塔在夏天会长高一点。',
  },
  {
    en: 'Paper was invented in China about two thousand years ago.',
    es: 'El papel se inventó en China hace unos dos mil años.',
    zh: '纸是大约两千年前在中国发明的。',
  },
  {
    en: 'Potatoes were first farmed in the Andes.',
    es: 'Las papas se cultivaron por primera vez en los Andes.',
    zh: '土豆最早是在安第斯山区种植的。',
  },
  {
    en: 'The Maya enjoyed chocolate as a drink.',
    es: 'Los mayas tomaban el chocolate como bebida.',
    zh: '古代玛雅人把巧克力当饮料喝。',
  },
  {
    en: 'A standard piano has eighty-eight keys.',
    es: 'Un piano normal tiene ochenta y ocho teclas.',
    zh: '标准钢琴有八十八个琴键。',
  },
  {
    en: 'Beethoven was almost completely deaf when he finished his Ninth Symphony.',
    es: 'Beethoven estaba casi sordo cuando terminó su Novena Sinfonía.',
    zh: '贝多芬写完第九交响曲时，几乎已经完全听不见了。',
  },
  {
    en: 'The Mona Lisa is painted on a panel of poplar wood.',
    es: 'La Mona Lisa está pintada sobre una tabla de álamo.',
    zh: '《蒙娜丽莎》是画在一块杨木板上的。',
  },
  {
    en: 'Louis Braille was fifteen when he worked out his alphabet of raised dots.',
    es: 'Louis Braille tenía quince años cuando ideó su alfabeto de puntos en relieve.',
    zh: '路易·布莱叶十五岁时就设计出了盲文。',
  },
  {
    en: 'The first modern Olympic Games were held in Athens in 1896.',
    es: 'Los primeros Juegos Olímpicos modernos se celebraron en Atenas en 1896.',
    zh: '第一届现代奥运会于1896年在雅典举行。',
  },
  {
    en: 'Uruguay hosted and won the first football World Cup, in 1930.',
    es: 'Uruguay organizó y ganó el primer Mundial de fútbol, en 1930.',
    zh: '1930年，乌拉圭主办了第一届足球世界杯，并夺得冠军。',
  },
  {
    en: "The Wright brothers' first powered flight lasted twelve seconds.",
    es: 'El primer vuelo a motor de los hermanos Wright duró doce segundos.',
    zh: '莱特兄弟的第一次动力飞行只持续了十二秒。',
  },
  {
    en: 'Britain issued the first adhesive postage stamp in 1840.',
    es: 'El primer sello postal adhesivo se emitió en Gran Bretaña en 1840.',
    zh: '世界上第一枚背胶邮票是1840年在英国发行的。',
  },
  {
    en: 'Vatican City is the smallest country in the world.',
    es: 'El Vaticano es el país más pequeño del mundo.',
    zh: '梵蒂冈是世界上最小的国家。',
  },
  {
    en: 'Venice is built on more than a hundred small islands.',
    es: 'Venecia está construida sobre más de cien islas pequeñas.',
    zh: '威尼斯建在一百多个小岛上。',
  },
  {
    en: 'Lake Baikal, in Siberia, is the deepest lake in the world.',
    es: 'El lago Baikal, en Siberia, es el más profundo del mundo.',
    zh: '西伯利亚的贝加尔湖是世界上最深的湖。',
  },
  {
    en: 'Antarctica gets so little snow and rain that it counts as a desert.',
    es: 'En la Antártida nieva y llueve tan poco que se considera un desierto.',
    zh: '南极洲降水极少，所以也算是荒漠。',
  },
  {
    en: 'The Amazon carries more water than any other river.',
    es: 'El Amazonas lleva más agua que ningún otro río.',
    zh: '亚马孙河是世界上水量最大的河。',
  },
  {
    en: 'The Andes run through seven countries.',
    es: 'Los Andes atraviesan siete países.',
    zh: '安第斯山脉穿过七个国家。',
  },
  {
    en: 'Canada has the longest coastline of any country.',
    es: 'Canadá es el país con la costa más larga.',
    zh: '加拿大是海岸线最长的国家。',
  },
  {
    en: 'The city of Istanbul lies partly in Europe and partly in Asia.',
    es: 'Estambul tiene una parte en Europa y otra en Asia.',
    zh: '伊斯坦布尔一部分在欧洲，一部分在亚洲。',
  },
  {
    en: 'Ecuador is named after the equator, which crosses it.',
    es: 'Ecuador debe su nombre a la línea ecuatorial, que lo atraviesa.',
    zh: '厄瓜多尔的国名在西班牙语里就是“赤道”的意思。',
  },
  {
    en: 'Much of Mexico City stands on the bed of an old lake.',
    es: 'Buena parte de la Ciudad de México se asienta sobre un antiguo lago.',
    zh: '墨西哥城有很大一部分建在古老的湖床上。',
  },
  {
    en: "China's Grand Canal is the longest canal in the world.",
    es: 'El Gran Canal de China es el canal más largo del mundo.',
    zh: '京杭大运河是世界上最长的运河。',
  },
  {
    en: 'Green tea and black tea come from the same plant.',
    es: 'El té verde y el té negro salen de la misma planta.',
    zh: '绿茶和红茶可以用同一种茶树的叶子做成。',
  },
  {
    en: 'One silkworm cocoon is spun from a single thread, hundreds of metres long.',
    es: 'El capullo del gusano de seda es un solo hilo de cientos de metros.',
    zh: '一个蚕茧是由一根丝绕成的，这根丝有好几百米长。',
  },
  {
    en: 'Saffron is picked by hand from crocus flowers, three threads from each.',
    es: 'El azafrán se recoge a mano, y cada flor da solo tres hebras.',
    zh: '藏红花要靠手工采摘，每朵花只有三根红丝。',
  },
  {
    en: 'Cork is the bark of an oak tree, and it grows back after each harvest.',
    es: 'El corcho es la corteza del alcornoque, y vuelve a crecer tras cada cosecha.',
    zh: '软木塞是用栓皮栎的树皮做的，树皮剥下后还会再长。',
  },
  {
    en: 'London opened the first underground railway in 1863.',
    es: 'Londres inauguró el primer metro del mundo en 1863.',
    zh: '1863年，伦敦开通了世界上第一条地铁。',
  },
  {
    en: 'The digits that we call Arabic numerals began in India.',
    es: 'Los números que llamamos arábigos nacieron en la India.',
    zh: '我们常说的阿拉伯数字，其实起源于印度。',
  },
  {
    en: 'The opposite sides of an ordinary die always add up to seven.',
    es: 'Las caras opuestas de un dado común siempre suman siete.',
    zh: '普通骰子相对两面的点数，加起来总是七。',
  },
];
