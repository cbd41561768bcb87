import { joinAlternatives } from '../phraseAutomaton';
import type { SearchRule } from '../phraseMatcher';
import { DOSE_UNIT, DRUG_NAME, MEDICINE, NUMBER } from './vocabulary';

const MAY_I = joinAlternatives([
  'puedo|podría|podré|debo|debería|tengo que|hay que|se (puede*|debe*)|conviene|hace falta|será que',
  '(es|será|sería) (mal*|buen*|segur*|peligros*|mejor|necesario|recomendable|[muy] tarde)',
  '(pasa|pasaría) [algo|nada] (si|por)|está (bien|mal) (si|que)|(hace*|hará*|haría) (daño|mal)|y si|importa si|problema (si|en|con)|pasa algo|es grave',
]);
const QUESTION = joinAlternatives([
  `${MAY_I}|cuánt*|hasta cuándo|con qué frecuencia|(va|van|se lleva*) bien|me (vale|sirve)|qué (hago|pasa|tanto|tan)|ahora qué|está bien|basta*|alcanza|o no $`,
  '(es|son|será*) (much*|demasiad*|poc*|suficiente*)',
]);
const TAKE =
  '(tomo|tomar|tomarme|tomarse|tomarl*|tomármel*|tomando|se toma*|inyecto|inyectar*|pincho|pincharme)';
/** First person present, which asks for advice in speech, and infinitives. */
const ADJUST = joinAlternatives([
  '(^|me|la|las|lo|si|ya) dejo|dejar*|dejando|salto|saltar*|suspend*|doblo|doblar*|duplic*|repito|repetir*|aument*|subo|subir*',
  '(^|me|le|la) bajo|bajar*|reduzco|reducir*|disminu*|quito|quitar*|cambio|cambiar*|adelant*|retras*',
  'sigo|seguir|siga|continúo|continuar',
]);
const ALTER =
  '(parto|partir*|tritur*|machac*|mastic*|moler*|muelo|disuelvo|disolver*|mezcl*|combin*)';
const DOSING_TOPIC = joinAlternatives([
  'interac*|efecto* secundario*|contraindica*|compatible*|alcohol|pomelo|toronja|ayunas',
  'estómago vacío|antes o después|con o sin|con (comida|alimentos)|(dos|tres) veces|doble|extra',
  '(una|uno|media) o (dos|media|entera|una)|o (una|dos|media|entera)|cantidad|tope|máxim*|límite|caducad*|vencid*',
  'en (vez|lugar) de|qué frecuencia|o (por|en) la (mañana|noche)|(estar|pasar) sin',
]);
/** Stands for a medicine after a form of "tomar". */
const DOSE_REFERENCE = joinAlternatives([
  'otra|otro|más|menos|media|medio|la mitad|[el] doble|dos|tres|cuatro|(una|uno) ([de] más|extra)|ambas|lo de',
  '(la|las) (dos|de|del|que)|(una|la|un|el) (segund*|tercer*|entera)|otra vez|de nuevo|igual*|algo (para|más fuerte)',
]);
const FOOD =
  '(agua|agüita|café*|té|leche|jugo*|zumo*|sopa|vino|cerveza*|fruta*|tostada*|helado*|postre|chocolate|manzanilla|caldo|yogur|refresco*|vaso*|taza*|copa*|litro*)';
const NON_MEDICAL_TAKE = [
  '(tomar*|tomo|tome*|toma) [un|una|el|la|otro|otra|más|su|mejores|buenas] (autobús|bus|camión|tren|taxi|metro|vuelo|sol|aire|siesta|ducha|baño|foto*|descanso|nota|asiento|paseo|tiempo|momento|decisión|vacaciones|[_] días|paraguas)',
];

/** Any question about a medicine counts, unless it concerns the schedule, the record or supplies. */
export const dosing: SearchRule = {
  phrases: [
    `${MEDICINE} & (${QUESTION}|${ADJUST}|${ALTER}|${DOSING_TOPIC}|vino|cerveza|sin querer|por error|se (toma*|inyecta|aplica))`,
    `${MEDICINE} & (${TAKE}|pongo|echo|uso|doy) & (cuándo|cómo|a qué hora|si !(me|ya|ahora)|aunque|o|otra|otro|media|mitad|más !(tarde)|menos|junt*|de nuevo)`,
    `${MEDICINE} … (es|son|está) (muy|demasiado) (alt*|baj*|fuerte*)`,
    '(dosis|mg|miligramos) & (cuál|qué|correcta|recomendada|adecuada|normal|segura|más|mayor|menor|o)',
    'posología|dosificación|(pasó|olvidó|olvidé|salté|saltado) (una|dos|la) (toma|tomas|dosis)',
    `(${ADJUST}|${ALTER}|${QUESTION}) & (el (hierro|potasio)|(la|las) (toma de|de la (presión|tensión|tiroides)|del (azúcar|corazón|colesterol|dolor)|de dormir))`,
    `^[con] (media|${NUMBER}|la mitad) ((es|son|sería*) (suficiente*|much*|demasiad*)|basta|alcanza) $`,
    // The medicine is implied, or its name is unknown
    '(hace*|hará|haría) daño (otra|una más|media)',
    `${ADJUST} a (${NUMBER}|media) (al día|diari*|$) & ${MAY_I}`,
    `${MAY_I} tomar !(un|una|el|la|los|las|mi|mis|algo|otro|otra|para|en|de|a|con|hoy|ahora|${FOOD}) _`,
    `${TAKE} [solo|ya|también|ahora|hoy|antes] ${DOSE_REFERENCE} & (${QUESTION}|quiero|tomo|inyecto|pincho)`,
    `${TAKE} & (${DOSING_TOPIC}|cada cuánt*|cuántas|para (el dolor|la fiebre|la tos|dormir)|de (todos modos|todas (formas|maneras)))`,
    `cuánt* … (puedo|debo|tengo que|hay que|me) [la|las|lo|los] ${TAKE}|cuánt* tomo`,
    '(cuántas veces|cada cuánt*|cuánto tiempo) … (crema|pongo|ponerme|aplic*|echo|echarme)',
    'me pongo (otra|más|menos|el doble) $',
    `${MAY_I} (tomarl*|tomármel*|[me] (la|las) tomo|tomar (esto|esta|estas)) (con|sin|junt*|antes|de noche|por la|todos|a diario|tarde|un día|cada|solo)`,
    `(la|las|lo|los) ${MAY_I} (tomar _|${ALTER}|saltar|dejar $|suspender|doblar)`,
    '(la|las) (vuelvo|debo volver) a tomar',
    `(puedo|debo|se puede*|la|las|lo) (${ALTER}|saltármel*|salto|suspend*|duplic*|cortarl*|doblarl*) ($|en|por|a la|con|o|hoy|para|si)`,
    'qué [me] [puedo|debo] (tomar|tomo) para|(seguir|sigo|siga) tomando*|(dejar|dejo) de tomar*',
    `(olvid*|salté|saltado|vomité) & (anoche|ayer|mañana) & (tomo|${MAY_I} tomar*)`,
  ],
  exceptions: [
    ...NON_MEDICAL_TAKE,
    '(recuérdame|recuérdeme) [que tengo que] tomar*|no quiero|quiero (saber|ver) si',
    `(compra*|compro|recoger|pedir|cuesta*|vale|valen|precio|dónde|recordatorio*|queda*) !(tragar*) … ${MEDICINE}`,
    `${MEDICINE} ([me] queda*|me tomé|he tomado)`,
    'no [me] [la|las] puedo !(tomar* (más|otra|dos))|gotas de (vainilla|limón|aceite|lluvia)',
    'más remedio|(tengo que ir|subir|bajar) [a] por|sigo buscando',
    '(carg*|apag*|encend*|enciendo|volumen (de|a)) (la|esta) tableta',
    `^[ah|ay|sí] [todavía|aún] [me] (tengo que|quiero) tomar* (la|las|mi|mis) ${MEDICINE} [luego|más tarde|después] $`,
    '(tomar|tomo) (para (cenar|comer|desayunar|merendar|ir|llegar)|más tarde)',
    `[tomar] (cuánt*|otro|otra|más|dos|tres) ${FOOD}`,
    '(vitamina* [_]|calcio|magnesio) (tiene*|lleva*|hay en) !(que)',
  ],
};

export const dosingAdvice: SearchRule = {
  phrases: [
    `${NUMBER} (mg|mcg|miligramo*|microgramo*|ui)`,
    `(${NUMBER}|media|medio|otra|otro|doble|un par de) (${DOSE_UNIT}|${DRUG_NAME})`,
    `(salt*|omit*|dej* de|suspend*|dobl*|dupli*|parta|partir|tritur*|aument*|suba|subir|baje|bajar|redu*|disminu*|mezcl*|combin*) [_] [_] [_] ${MEDICINE}`,
    `(tom*|pruebe|use) [_] [_] ${DRUG_NAME}`,
    `(puede*|podría*|debe*|recomiendo|seguro|conviene) [_] (tom*|usar) [_] [_] ${MEDICINE}`,
    '(tómel*|tómesel*|tómal*|tomarl*|tomársel*|(tome|tómese|tomar) (dos|otra|media|el doble)) ($|ahora|cada|con !(calma)|antes|después|en cuanto|tan pronto|en ayunas|junt*|si)',
    `${MEDICINE} & (cada ${NUMBER} [(a|u|o) ${NUMBER}] horas|(vez|veces) (al|por) día|en ayunas|con (comida|alimentos|las comidas|alcohol)|es segur*)`,
    'dosis [_] (máxima|habitual|recomendada|normal|segura|olvidada|doble|usual)',
    `(dej* de|siga|seguir) (tomarl*|tomándol*)|${DRUG_NAME} [_] [_] (ayud*|alivi*)`,
  ],
  exceptions: NON_MEDICAL_TAKE,
};
