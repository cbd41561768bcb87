import type { AnswerPhrases, ReplyPhrases } from '../phraseTables';
import { MEDICINE, NUMBER } from './vocabulary';

const QUALIFIER =
  '((de|del|para|en) [la|el|los] (mañana|tarde|noche|mediodía|día|hoy|desayuno|cena|presión|tensión|corazón|azúcar|diabetes|tiroides|colesterol|dolor|dormir|ojo|ojos|insulina|sangre)|arterial|blanca*|azul*|diari*)';
// Counts stop at four, because a larger one may report an overdose.
const DETERMINER = '[todas|todos|toda|todo] [el|la|los|las|mi|mis|un|una] [dos|tres|cuatro|2|3|4]';
const TASK = `(${MEDICINE}|crema|audífonos|medias|presión|tensión|azúcar|glucosa|temperatura|paseo|paseíto|caminata|vuelta|ejercicio*|estiramientos|gimnasia|terapia|tarea|desayuno|almuerzo|comida|cena|[(vaso|vasos|vasito) de] (agua|agüita|leche))`;
const TASK_PHRASE = `(${DETERMINER} ${TASK} [${QUALIFIER}]|(la|las) ${QUALIFIER})`;
const OBJECT = `(${TASK_PHRASE} [y ${TASK_PHRASE}]|todo|todas|todos|toditas|eso|la mía|las mías|(las|los) (dos|tres))`;
const CLITIC = '(lo|la|los|las)';

// These differ from an imperative only by their accent, so they need a word before them.
const AMBIGUOUS_PRETERITE =
  '(tomé|terminé|acabé|completé|tragué|apliqué|eché|inyecté|pinché|usé|revisé|chequé|chequeé|controlé|miré|realicé|coloqué)';
const PRETERITE = '(hice|puse|bebí|medí|comí)';
const PARTICIPLE =
  '(tomado|hecho|terminado|acabado|completado|puesto|bebido|medido|echado|aplicado|inyectado|pinchado|usado|revisado|mirado)';
const INFINITIVE =
  '(tomar*|tragar*|hacer*|terminar*|poner*|beber*|medir*|echar*|aplicar*|inyectar*|revisar*|usar*|comer|desayunar|cenar|caminar|dar)';
const DID = `(${AMBIGUOUS_PRETERITE}|${PRETERITE}|he ${PARTICIPLE})`;
const SUBJECT = '[yo] [hoy] [[que] ya|sí que|hace [un] rato que|recién|ahorita|ahora mismo|justo]';
const DURATION = `((${NUMBER}|unos|unos ${NUMBER}|un par de|media|otros ${NUMBER}) (minut*|moment*|segund*|rato|ratito|ratico|hora*|poco|poquito) [más])`;
const MEALTIME =
  '([justo] (con|en|después de|después del|antes de|antes del) [el|la|mi|un [(poco|vaso) de]] (desayun*|almuerzo|almorzar|comida|comer|cena|cenar|café|cafecito|té|leche|jugo|zumo|agua|agüita))';
const RECENTLY = `hace ([un] (rato|ratito|moment*)|(${NUMBER}|unos) minut*|(media|una) hora|poco|poquito|nada)`;
const EARLIER_TODAY = `[ya|recién|ahora mismo|ahorita|antes|${RECENTLY}] [hoy] [(esta|en la|por la|a la) (mañana|tarde)] [temprano|tempranito|${MEALTIME}|como siempre|también]`;

const LATER = `([un poco] más (tarde|tardecito)|luego|lueguito|después [(de|del) _ [_] [_]]|[más] al (rato|ratito)|ahorita|enseguida|en seguida|(en|dentro de) ${DURATION}|(cuando !([me] [${CLITIC}] (tomo|pongo|toca*|debo|puedo|tengo|es|hay))|en cuanto) _ [_] [_] [_]|esta (tarde|noche))`;
const WILL_DO = `([me] [${CLITIC}] (tomo|hago|pongo|mido|tomaré|haré|pondré|voy a ${INFINITIVE}) [${OBJECT}])`;

export const replies: ReplyPhrases = {
  completion: [
    '[ya] [todo|todas|todos|eso|esa|esas] [ya] [está|están|quedó] [todo] (listo|listito|hecho|hechito|tomadit*|hecha|hechos|terminado|completado|resuelto|tomada|tomadas|tomado|tomados|puesta|puestas) [ya]',
    '[eso|esa|ese] ya (está|estuvo|quedó) [todo]|[ya] (terminé|acabé)|misión cumplida|ya me (encargué|ocupé) [de eso]',
    `${TASK_PHRASE} [ya] [está|están] (tomad*|hech*|puest*|terminad*|medid*|lista|listas)`,
    `[${TASK_PHRASE}|eso|esa|esas|ese|esos] ${SUBJECT} [me] ${CLITIC} ${DID} [ya] [${OBJECT}] ${EARLIER_TODAY}`,
    `${SUBJECT} (yo|ya|sí|me|recién) ${AMBIGUOUS_PRETERITE} [ya] ${OBJECT} ${EARLIER_TODAY}`,
    `${SUBJECT} [me] (${PRETERITE}|he ${PARTICIPLE}) [ya] ${OBJECT} ${EARLIER_TODAY}`,
    `[yo] (ya|sí) [me] ${DID} ${EARLIER_TODAY}`,
    `${SUBJECT} [me] [${CLITIC}] (acabo|terminé|acabé) de ${INFINITIVE} [${OBJECT}] ${EARLIER_TODAY}`,
    `(yo|ya|sí) (caminé|desayuné|almorcé|cené|comí|terminé|acabé|cumplí) ${EARLIER_TODAY}`,
    `${SUBJECT} he (terminado|acabado|caminado|paseado|desayunado|almorzado|comido|cenado) ${EARLIER_TODAY}`,
    `${SUBJECT} ((salí|fui|he (salido|ido)) a (caminar|pasear|andar|dar ${TASK_PHRASE})|(volví|regresé|he vuelto|vengo|acabo de (volver|regresar|llegar)) (de (caminar|pasear)|(de|del) ${TASK_PHRASE})) ${EARLIER_TODAY}`,
    `${SUBJECT} me (inyecté|pinché|bañé|duché|pesé|(lavé|cepillé) los dientes|he (duchado|bañado|pesado|pinchado)) ${EARLIER_TODAY}`,
    `${SUBJECT} (regué las plantas|cerré la puerta|[le] di de comer (al|a la) (gat*|perr*))`,
    `[ya] (${CLITIC} tengo (hech*|tomad*|puest*)|tengo (hech*|puest*) ${TASK_PHRASE})`,
    `${SUBJECT} [me] (di|he dado) (el|la|mi|un|una) (paseo|paseíto|caminata|vuelta) ${EARLIER_TODAY}`,
  ],
  affirmation: [
    'sí|sip|ya|ajá|afirmativo|confirmo|confirmado|exacto|exactamente|efectivamente|en efecto',
    '(claro|por supuesto|desde luego) [que sí]|que sí|cómo no|así es|eso es|sin duda|claro está',
    '[eso] [es] (correcto|cierto)|[eso] es verdad|naturalmente|ciertamente|absolutamente',
    'definitivamente|obvio|obviamente',
    `(claro|por supuesto) que [ya] [me] ${CLITIC} ${DID}`,
    'seguro que sí|sí seguro|ya lo creo|por cierto que sí|totalmente',
    '[pero] (claro|por supuesto)|sin (ninguna duda|duda alguna)|así (fue|mismo)',
    'la respuesta es [que] sí|sí que sí|simón|clarín',
    `(sí|ya) (${RECENTLY}|recién)`,
  ],
  snooze: [
    `[mejor|quizás|tal vez|déjalo para|para] ${LATER}`,
    `[ahora [mismo]] ${WILL_DO} [ahora [mismo]|${MEALTIME}]`,
    `(recuérd*|avís*|pregúnt*|dímelo|dígamelo|vuelv* [a _]|me (lo recuerda*|avisa*)) [otra vez|de nuevo] ${LATER}`,
    `puedo ${INFINITIVE} (más tarde|luego|en ${DURATION})`,
    `[dame|deme|solo] ${DURATION}`,
    'espera|espere|espérame|espéreme|espérate|espérese|aguarde',
    `(pospon*|aplaz*|posterg*) [${DURATION}]`,
    '(ahora|ahorita) [mismo] no [puedo]|[ya|ahora] voy|estoy (ocupad*|comiendo|en ello|en eso)',
    'ya casi|ahora mismo',
    '(espera|espere|espérame|espérate) que …',
    '(déjame|déjeme|deja que) (termin*|acab*|busc*|busque|ir) …|voy (por|a por|a buscar) …',
    'primero (voy a|termino|desayuno|como) …',
  ],
  decline: [
    'no|nop|nunca|jamás|negativo|para nada|qué va|ni hablar|de ninguna manera|en absoluto',
    '(claro|por supuesto) que no|que no|hoy no',
    `[todavía|aún|hoy] no [[me] [${CLITIC}] ${DID} [${OBJECT}|nada]] [todavía|aún|hoy]`,
    `no [me] [${CLITIC}] (quiero|pienso|voy a|puedo|he podido|pude|necesito|encuentro) [${INFINITIVE}] [${OBJECT}] [hoy]`,
    `(se me (olvidó|pasó|ha olvidado)|(me|lo|yo) olvidé|me he olvidado) [${INFINITIVE}] [${OBJECT}]`,
    `se me (acabó|acabaron|han acabado) [${OBJECT}]|no (tengo ganas|me apetece|me da la gana)`,
    '(déjame|déjeme) en paz',
    'no es (cierto|verdad|correcto|así)|[es] (falso|incorrecto)',
    `[hoy|todavía|aún] no [me] [${CLITIC}] (tomo|hago|pongo|tomaré|haré) [${OBJECT}]`,
    `no [me] [${CLITIC}] (pude|puedo) (tragar|abrir|encontrar)`,
    'ni (loca|loco|en broma|de broma) …|me niego|de eso nada',
    '(el|la|mi) (médic*|doctor*) me (dijo que (no|la dej*|las dej*)|la quitó|las quitó) …',
    `no me (queda|quedan) [${OBJECT}]`,
  ],
  // "Vale" is a courtesy because it agrees to do the task, and does not say that it is done.
  courtesy: [
    'eh|ujú|pues|bueno|vale|ok|okay|okey',
    'kinbell|po|che',
    '[muchas|muchísimas|mil] gracias [por (recordármelo|recordarme|avisar|avisarme|preguntar|el (aviso|recordatorio))]',
    'descuida|descuide|no (te preocupes|se preocupe)|tranquila|tranquilo',
    'muy amable',
    'señor|señora|señorita|hija|hijo|mija|mijo|mijita|mijito|cariño|querida|querido',
    '[mi] (amor|vida|niña|niño|corazón|cielo|reina|linda|nena|hijita|hijito)|gracias a dios',
    'hombre|mujer|guapa',
  ],
  filler: [
    'ah|ay|oh|uy|y|[muy|está|todo] bien|oye|oiga|mira|mire|hola|buenos días',
    'buenas (tardes|noches)|por favor|porfa|perdón|lo siento|no hay problema|sin problema',
    'no se me (olvidó|ha olvidado)|[ya] (te|le) (dije|digo|he dicho) que|fíjese que|ahora sí',
  ],
  contrast: ['pero|es que'],
  idioms: [
    'bien (hech*|tomad*)|^y (listo|ya está) $|^ya ya [ya] $',
    `(terminé|acabé|terminado|acabado) (el|la|las|los|mi|mis) ${MEDICINE}`,
    '^(lo|la) puse $|ya (está|estuvo) (bien|bueno)',
  ],
};

export const answers: AnswerPhrases = {
  acceptance: [
    'vale|bueno|ok|okay|okey|dale|órale|ándale|sale|venga|va|de acuerdo',
    '[está|muy|me parece] bien|por favor|porfa',
    'adelante|perfecto|buena idea|por qué no|hazlo|hágalo|listo|rápido|me gustaría',
    '(añád*|agréga*|agrégue*|apúnta*|apúnte*|anóta*|anóte*|ponlo|póngalo)',
    '(llama|llame|llámal*|llámel*|avisa|avise|avísal*|avísel*) [a (mi _|alguien)]',
  ],
  refusal: [
    'no (hace falta|es necesario|importa|pasa nada)|(mejor|ahora|ahorita) no|más tarde|luego',
    '[ya] estoy bien|falsa alarma',
    'déjalo|déjelo|olvídalo|olvídelo|cancel*',
    'no [lo|la|le] (llame*|avise*|añada*|agregue*|apunte*|haga*) [a nadie]',
  ],
};
