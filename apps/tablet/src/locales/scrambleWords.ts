import type { Locale } from '@kinbell/domain';

import type { Difficulty } from '../games/difficulty';

/** Space-separated words, keyed by the clue that completes `scrambleInstruction`. */
export const SCRAMBLE_WORDS: Record<Locale, Record<Difficulty, Record<string, string>>> = {
  en: {
    easy: {
      'an animal': 'DUCK FROG GOAT BIRD FISH LION MULE',
      'a food or drink': 'MILK SOUP CAKE RICE CORN PLUM BEAN',
      'something at home': 'SOFA BOOK DOOR FORK SINK OVEN BATH',
    },
    medium: {
      'an animal': 'RABBIT MONKEY TIGER SHEEP TURTLE ZEBRA DONKEY',
      'a food or drink': 'APPLE CHEESE COFFEE BUTTER HONEY ORANGE CARROT',
      'something outdoors': 'CLOUD RIVER GARDEN FLOWER BRIDGE BEACH MEADOW',
    },
    hard: {
      'an animal': 'ELEPHANT SQUIRREL DOLPHIN PENGUIN GIRAFFE KANGAROO PEACOCK',
      'a food or drink': 'SANDWICH PANCAKE LEMONADE CUCUMBER PUMPKIN APRICOT MUSHROOM',
      'something at home': 'UMBRELLA BLANKET CALENDAR ARMCHAIR CURTAIN CUPBOARD SCISSORS',
    },
  },
  es: {
    easy: {
      'un animal': 'GATO PATO VACA RANA LOBO TORO MONO',
      'algo de comer o beber': 'SOPA PERA MIEL AGUA FLAN HIGO NUEZ',
      'algo de la casa': 'MESA CAMA VASO TAZA OLLA VELA BAÑO',
    },
    medium: {
      'un animal': 'CONEJO OVEJA TIGRE PALOMA CABRA ABEJA PERRO',
      'algo de comer o beber': 'QUESO LECHE TOMATE ARROZ HUEVO CEREZA FRESA',
      'algo del paisaje': 'PLAYA BOSQUE PUENTE CAMINO NIEVE CIELO VALLE',
    },
    hard: {
      'un animal': 'ELEFANTE MARIPOSA TORTUGA CABALLO BALLENA ARDILLA GALLINA',
      'algo de comer o beber': 'NARANJA LIMONADA CALABAZA TORTILLA MANZANA GALLETA CEBOLLA',
      'algo de la casa': 'VENTANA ALMOHADA PARAGUAS CUCHARA CORTINA ESCALERA ALFOMBRA',
    },
  },
  zh: {
    easy: {
      一种动物: '大熊猫 长颈鹿 猫头鹰 丹顶鹤 萤火虫 啄木鸟 金丝猴',
      一种食物: '西红柿 小笼包 胡萝卜 八宝粥 哈密瓜 红烧肉 茶叶蛋',
      家里的东西: '电视机 洗衣机 老花镜 电风扇 热水瓶 收音机 微波炉',
    },
    medium: {
      一句吉祥话:
        '万事如意 心想事成 一帆风顺 长命百岁 恭喜发财 五谷丰登 年年有余 福如东海 寿比南山 阖家欢乐',
      一个成语:
        '画蛇添足 守株待兔 亡羊补牢 井底之蛙 对牛弹琴 狐假虎威 愚公移山 雪中送炭 锦上添花 熟能生巧',
    },
    hard: {
      一句俗语:
        '家和万事兴 远亲不如近邻 百闻不如一见 瑞雪兆丰年 路遥知马力 民以食为天 真金不怕火炼 失败是成功之母 磨刀不误砍柴工 有志者事竟成',
      一句古诗:
        '床前明月光 春眠不觉晓 白日依山尽 更上一层楼 粒粒皆辛苦 红豆生南国 天涯若比邻 好雨知时节 柳暗花明又一村 每逢佳节倍思亲',
    },
  },
};
