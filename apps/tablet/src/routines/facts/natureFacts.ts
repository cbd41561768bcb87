import type { Locale } from '@kinbell/domain';

export const NATURE_FACTS: Record<Locale, string>[] = [
  {
    en: 'An octopus has three hearts.',
    es: 'El pulpo tiene tres corazones.',
    zh: '章鱼有三颗心脏。',
  },
  {
    en: 'Honeybees dance to show each other where the flowers are.',
    es: 'Las abejas bailan para indicar a las demás dónde están las flores.',
    zh: '蜜蜂用跳舞来告诉同伴花在哪里。',
  },
  {
    en: "Sea otters wrap themselves in seaweed so that they don't drift while they sleep.",
    es: 'Las nutrias marinas se envuelven en algas para no ir a la deriva mientras duermen.',
    zh: '海獭睡觉时会用海藻缠住自己，免得漂走。',
  },
  {
    en: 'A giraffe has seven bones in its neck, just as we do.',
    es: 'La jirafa tiene siete huesos en el cuello, igual que nosotros.',
    zh: '长颈鹿和我们一样，颈椎也是七块。',
  },
  {
    en: 'Hummingbirds can fly backwards.',
    es: 'Los colibríes pueden volar hacia atrás.',
    zh: '蜂鸟可以倒着飞。',
  },
  {
    en: 'Butterflies can taste with their feet.',
    es: 'Las mariposas perciben los sabores con las patas.',
    zh: '蝴蝶能用脚尝出味道。',
  },
  {
    en: 'Flamingos get their pink feathers from the food they eat.',
    es: 'Los flamencos deben su color rosa a lo que comen.',
    zh: '火烈鸟的粉红色来自它们吃的食物。',
  },
  {
    en: 'The blue whale is the largest animal alive.',
    es: 'La ballena azul es el animal más grande que existe.',
    zh: '蓝鲸是现存最大的动物。',
  },
  {
    en: 'Among seahorses, it is the father who carries the young.',
    es: 'Entre los caballitos de mar, es el padre quien lleva a las crías.',
    zh: '小海马是在海马爸爸的育儿袋里孵化的。',
  },
  {
    en: 'An emperor penguin father keeps the egg warm on his feet for about two months.',
    es: 'El pingüino emperador macho incuba el huevo sobre sus patas unos dos meses.',
    zh: '帝企鹅爸爸会把蛋放在脚上孵大约两个月。',
  },
  {
    en: 'An elephant is pregnant for nearly two years.',
    es: 'El embarazo de una elefanta dura casi dos años.',
    zh: '大象怀孕的时间将近两年。',
  },
  {
    en: 'Every zebra has its own pattern of stripes.',
    es: 'Cada cebra tiene su propio dibujo de rayas.',
    zh: '每匹斑马的条纹都不一样。',
  },
  {
    en: 'Under its white fur, a polar bear has black skin.',
    es: 'Bajo su pelaje blanco, el oso polar tiene la piel negra.',
    zh: '北极熊白色的毛下面，皮肤是黑色的。',
  },
  {
    en: 'A newborn panda weighs less than a large apple.',
    es: 'Un panda recién nacido pesa menos que una manzana grande.',
    zh: '刚出生的大熊猫比一个大苹果还轻。',
  },
  {
    en: 'Arctic terns fly from the Arctic to the Antarctic and back every year.',
    es: 'El charrán ártico vuela cada año del Ártico a la Antártida y regresa.',
    zh: '北极燕鸥每年都在北极和南极之间飞一个来回。',
  },
  {
    en: "A camel's hump stores fat, not water.",
    es: 'La joroba del camello guarda grasa, no agua.',
    zh: '驼峰里储存的是脂肪，不是水。',
  },
  {
    en: 'Young sunflowers turn to follow the sun through the day.',
    es: 'Los girasoles jóvenes giran siguiendo al sol durante el día.',
    zh: '向日葵在开花之前，会跟着太阳转动。',
  },
  {
    en: 'Bamboo is a kind of grass.',
    es: 'El bambú es de la misma familia que el trigo y el arroz.',
    zh: '竹子和水稻、小麦同属禾本科。',
  },
  {
    en: 'Vanilla comes from the seed pod of an orchid.',
    es: 'La vainilla sale del fruto de una orquídea.',
    zh: '做甜点用的香草荚，是一种兰花的果实。',
  },
  {
    en: 'The peanut plant flowers above the ground, but its pods ripen below it.',
    es: 'La planta del cacahuete florece sobre la tierra, pero sus frutos maduran debajo.',
    zh: '花生在地上开花，却在地下结果。',
  },
  {
    en: 'To a botanist, a banana is a berry.',
    es: 'Para los botánicos, el plátano es una baya.',
    zh: '在植物学上，香蕉属于浆果。',
  },
  {
    en: 'Sunlight takes about eight minutes to reach us.',
    es: 'La luz del sol tarda unos ocho minutos en llegar hasta nosotros.',
    zh: '阳光到达地球大约需要八分钟。',
  },
  {
    en: 'The Moon always shows us the same side.',
    es: 'La Luna siempre nos muestra la misma cara.',
    zh: '月亮总是用同一面对着地球。',
  },
  {
    en: 'On Venus, the sun rises in the west.',
    es: 'En Venus, el sol sale por el oeste.',
    zh: '在金星上，太阳是从西边升起的。',
  },
  {
    en: 'The rings of Saturn are made mostly of ice.',
    es: 'Los anillos de Saturno son sobre todo de hielo.',
    zh: '土星的光环主要是由冰组成的。',
  },
  {
    en: 'Mars looks red because its dust contains rust.',
    es: 'Marte se ve rojo porque su polvo contiene óxido de hierro.',
    zh: '火星看起来是红色的，因为它的尘土里含有铁锈。',
  },
  {
    en: 'More than a thousand Earths would fit inside Jupiter.',
    es: 'El volumen de Júpiter es más de mil veces el de la Tierra.',
    zh: '木星的体积是地球的一千多倍。',
  },
  {
    en: 'Oceans cover about seven tenths of the Earth.',
    es: 'Los océanos cubren unas siete décimas partes de la Tierra.',
    zh: '海洋大约占地球表面的七成。',
  },
  {
    en: 'Sound travels about four times faster in water than in air.',
    es: 'El sonido viaja unas cuatro veces más rápido en el agua que en el aire.',
    zh: '声音在水里的速度大约是在空气里的四倍。',
  },
  {
    en: 'In a double rainbow, the outer bow has its colours in reverse order.',
    es: 'En un arcoíris doble, el arco exterior tiene los colores al revés.',
    zh: '出现双彩虹时，外面那道的颜色顺序是反的。',
  },
];
