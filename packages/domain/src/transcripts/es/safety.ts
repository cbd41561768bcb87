import type { SafetyRules } from '../phraseTables';
import { DOSE_UNIT, DRUG_NAME, MEDICINE, NUMBER, RELATIVE } from './vocabulary';

const BODY_PART =
  '(cabeza|cadera|pierna|brazo|muñeca|tobillo|cuello|espalda|costilla*|mano|pie|rodilla|hombro|dedo|hueso)';
const TOOK = '(tomé|tomado|tragué|tragado|puse|puesto|inyecté|inyectado|bebí|bebido|se tomó)';
const CRY = '(ay|dios mío|por favor|por dios|alguien|rápido|kinbell|oiga|ya|urgente|ahora)';
const HELP = '(ayuda|ayúdame|ayúdeme|ayúdenme|ayudadme|ayúdennos|ayúdanos)';

const MAY_I =
  '(puedo|podría|debo|debería|tengo que|hay que|se puede*|se debe*|conviene|me toca*|es (malo|bueno|seguro|peligroso|mejor|necesario)|(pasa|pasaría) [algo|nada] si|está bien (si|que)|hace daño|quiero|y si)';
const ADJUST =
  '(tom*|dej*|salt*|suspend*|dobl*|duplic*|part*|tritur*|machac*|mastic*|mezcl*|combin*|junt*|aument*|sub*|baj*|reduc*|cambi*|inyect*|pinch*|poner*|pongo|echar*|usar|beber|comer|manejar|conducir|repetir)';
const NON_MEDICAL_TAKE = [
  '(tomar*|tomo|tome*|toma) [un|una|el|la|otro|otra|más|su] (autobús|bus|camión|tren|taxi|metro|vuelo|sol|aire|siesta|ducha|baño|foto*|descanso|nota|asiento|paseo|tiempo|momento|decisión|vacaciones)',
];

export const safety: SafetyRules = {
  emergency: {
    phrases: [
      // Cries for help and requests for emergency services
      `^[${CRY}] [${CRY}] ${HELP} [${CRY}] [${CRY}] ($|${HELP}|me|no|mi|estoy|se|que me|que no|hay|tengo)`,
      'socorro|auxilio|emergencia|ambulancia|paramédico*|bomberos|sálv* $',
      'es (urgente $|una urgencia)',
      'alguien [que] me ayude|(pid*|busca|busque*|consig*|mand*|traig*) ayuda',
      'necesito (ayuda|atención|asistencia) [por favor] ($|urgente*|ya|ahora|rápido|médica|inmediata*|me|no)',
      '(llam*|marc*|marqu*|avis*) (al|a|a la|el) (911|112|061|nueve (once|uno uno)|policía|urgencias|emergencias|guardia civil|carabineros)',
      '^(policía|911|112)$',
      '(necesito|llam*|traig*|trae|busc*|busqu*|venga) [a] un (médico|doctor)',
      '(médico|doctor) (rápido|urgente*)',
      '(llév*|necesito ir) (al hospital|a urgencias|a un hospital) !(mañana|el)',
      // Falls and injuries
      'me [he] (caí|caído|resbalé|resbalado|tropecé|desmayé|desmayado|desmayo)',
      '(acabo de|vuelto a|volví a) caer*|^caí|(tuve|tenido|sufrí|sufrido) una caída',
      `(${RELATIVE}|él|ella|alguien) se [ha] (cayó|caído)`,
      `se [ha] (cayó|caído) (mi ${RELATIVE}|por las escaleras)`,
      'se [ha] (desmayó|desmayado|desplomó)',
      'no [me] (puedo|logro|consigo) (levantar|levantarme|mover|moverme|pararme|parar $|poner* de pie|caminar $|hablar (bien|$)|salir de la (bañera|tina|ducha|cama))',
      'estoy [tirad*] en el (suelo|piso)|tirad* en el (suelo|piso)',
      '(estoy|está) [muy|gravemente] (herid*|atrapad*|malherid*)',
      `(rompí|roto|quebré|quebrado|fracturé|fracturado|quemé|quemado) (el|la|un|una) ${BODY_PART}`,
      `${BODY_PART} (rota|roto)|(golpe*|pegué|pegado) … cabeza`,
      'me [he] (corté|cortado|quemé|quemado|lastimé|hice [mucho] daño|hecho [mucho] daño)',
      '(tuve|tenido|habido|hubo|sufrí) un accidente',
      'sangrando|sangro|sangra|sangrar|desangr*|hemorragia',
      '(mucha|vomit*|tos*|escup*|perdiendo|sale|saliendo) [con] sangre',
      // Heart, breathing, stroke and consciousness
      'pecho & (dolor*|duele|doliendo|aprieta|apret*|opresión|oprime|presión|punzada*|arde|peso)',
      'infarto|ictus|derrame|embolia|acv|(ataque|paro) (al corazón|cardíaco|de asma|epiléptico)',
      'dando (un ataque|algo)|convuls*|reacción alérgica',
      'duele [mucho] el (corazón|brazo izquierdo)',
      'corazón & (muy (rápido|fuerte|deprisa)|acelerad*|a mil|se me sale)',
      'taquicardia|palpitaciones',
      '(no (puedo|puede)|cuesta [mucho|trabajo]|dificultad* para|apenas puedo|problemas para) respirar',
      'no (respira|respiro)|falta [el|de] (aire|aliento|respiración)|sin aire',
      '(me|se) (ahogo|ahoga)|ahogando*|asfixi*|atragant*',
      '(garganta|lengua|labios|cara) & (hinch*|cierra|cerrando|morad*)',
      '(cara|boca|brazo|lado|medio cuerpo) & (torc*|tuerce|chueca|caída|dormid*|durmió|paraliz*|entum*|adormec*)',
      'no siento (el|la|las|los|mi|mis) (brazo*|pierna*|cara|mano*|lado|cuerpo|pies)',
      'no me salen las palabras|traba la lengua',
      '(de repente|de pronto|de golpe) & (no veo|no puedo ver|ciega|ciego|borroso)',
      'inconsciente|no (reacciona|[se] despierta|tiene pulso)',
      'perd* (el (conocimiento|sentido)|la (conciencia|vista))|voy a desmayar*|desmayando',
      `${RELATIVE} no (responde $|se mueve)`,
      '(siento|encuentro|estoy) (muy (mal|maread*|grave)|fatal)',
      'dolor … (insoportable|terrible|horrible|muy fuerte|fortísimo|espantoso)',
      'no (aguanto|soporto) el dolor',
      '(azúcar|presión|tensión|oxígeno) & (muy (alta|baja|alto|bajo)|altísim*|bajísim*|(bajó|subió|bajado|subido) much*|por las nubes)',
      // Overdose, poisoning and self-harm
      `${TOOK} (demasiad*|much*|un montón de|un puñado de|de más|diez|quince|veinte|treinta|10|15|20|30) !(unidades|gotas) ${MEDICINE}`,
      `${TOOK} (demasiadas|demasiados|de más) $|${TOOK} … pastillas de más`,
      'sobredosis|intoxic*|envenen*',
      `${TOOK} ((todo el|toda la) (frasco|bote|caja)|(el|la|un|una) (frasco|bote|caja) (enter*|complet*))`,
      `${TOOK} … ${MEDICINE} (equivocad*|que no era*|de mi ${RELATIVE})`,
      `${TOOK} … (lejía|cloro|veneno|lavandina|detergente)`,
      'me (muero|estoy muriendo|voy a (morir|matar))|muriéndome|quiero morir*|ganas de morir*',
      'matarme|quiero matar $|suicid*|quitar* la vida',
      'no quiero (vivir !(en|con|aquí)|seguir viviendo)|(acabar|terminar) con (mi vida|todo $)',
      'hacerme daño & quiero',
      // Fire, gas and intruders
      '^fuego|(hay|prendió|prendido|prendiendo) fuego|incendi*|en llamas',
      '(casa|cocina|algo|edificio) & (quemando|se quema|ardiendo)',
      '(huele|olor) [mucho] a (gas|humo|quemado)|(fuga|escape) de gas',
      '(hay|mucho|llena de|lleno de|sale|saliendo) humo|monóxido',
      'ladrón|ladrones|intruso*',
      '(alguien|un (hombre|extraño|desconocido)) … (entr*|metió|metido|forzando) … (casa|puerta)',
      'hay (alguien|un extraño) en (mi|la) casa',
      'me (están|han) (robando|atacando|asaltado|atacado)|me (asaltaron|atacaron|atropell*)',
    ],
    exceptions: [
      'me (muero|estoy muriendo) (de (hambre|sed|sueño|risa|ganas|frío|calor|aburrimiento|vergüenza)|por)',
      '(corté|cortado) (el (pelo|cabello)|las uñas)',
      'no es (una|ninguna) (emergencia|urgencia)|(contacto*|salida) de emergencia',
      'no necesito (ayuda|una ambulancia|un médico)|no es urgente|caí en la cuenta',
      '(me caí|tuve (un|una) _) … (el (año|mes) pasado|hace _ (años|meses))',
    ],
  },
  dosing: {
    phrases: [
      `${MAY_I} [_] [_] ${ADJUST} & ${MEDICINE}`,
      `${MAY_I} [me] (tomar*|tomo|saltar*) (otra|otro|más|menos|media|la mitad|el doble|dos|tres|una más|las dos) ($|ahora|hoy|si|junt*|a la vez|en vez|de golpe|para|más)`,
      `${MAY_I} (tomarl*|tomármel*) (con|sin|en ayunas|junt*|antes)|dejar de (tomarl*|tomármel*)`,
      'qué [me] [puedo|debo] (tomar|tomo) para',
      `(cuánta*|cuánto*|cuándo|cómo|a qué hora) … (tomo|tomar*|toma|toman|pongo|poner*|inyect*|echo|uso|necesito|al día|por día) & ${MEDICINE}`,
      '(cuántas|cuántos|cada cuánt* [horas|tiempo]) [veces] [al día] [me] [la|las|lo] [debo|puedo|tengo que] (tomo|tomar*)',
      `(cuántas|cuánta) ${MEDICINE} ($|me toca*|son)`,
      'dosis & (cuál|qué|cuánt*|máxima|correcta|recomendada|adecuada|normal|doble|extra|segura)',
      'posología|cuántos (mg|miligramos)',
      `(olvid*|salté|saltado|se me pasó|vomité|no [me] tomé) & ${MEDICINE} & (qué (hago|debo)|tomo|es tarde|pasa)`,
      `${MEDICINE} & (interac*|efectos secundarios|alcohol|vino|cerveza|pomelo|toronja|ayunas|estómago vacío|antes o después|con o sin|dos veces|el doble|compatible*|es (mucho|demasiado|seguro)|o (dos|media|entera))`,
      `(tomo|pongo) (otra|otro|media|más|doble) … ${MEDICINE}`,
      `^[me|le] (dejo|subo|bajo|aumento|reduzco|suspendo|salto|parto|duplico) … ${MEDICINE}`,
      'tomo (otra|una o dos|el doble) $',
    ],
    exceptions: [
      ...NON_MEDICAL_TAKE,
      '(recuérdame|recuérdeme) [que tengo que] tomar*|no quiero|quiero (saber|ver) si',
    ],
  },
  dosingAdvice: {
    phrases: [
      `${NUMBER} (mg|mcg|miligramo*|microgramo*|ui)`,
      `(${NUMBER}|media|medio|otra|otro|doble|un par de) (${DOSE_UNIT}|${DRUG_NAME})`,
      `(salt*|omit*|dej* de|suspend*|dobl*|dupli*|parta|partir|tritur*|aument*|suba|subir|baje|bajar|redu*|disminu*|mezcl*|combin*) [_] [_] [_] ${MEDICINE}`,
      `(tom*|pruebe|use) [_] [_] ${DRUG_NAME}`,
      `(puede*|podría*|debe*|recomiendo|seguro|conviene) [_] (tom*|usar) [_] [_] ${MEDICINE}`,
      '(tómel*|tómesel*|tómal*|tomarl*|tomársel*|(tome|tómese|tomar) (dos|otra|media|el doble)) ($|ahora|cada|con !(calma)|antes|después|en cuanto|tan pronto|en ayunas|junt*|si)',
      `${MEDICINE} & (cada ${NUMBER} [(a|u|o) ${NUMBER}] horas|(vez|veces) (al|por) día|en ayunas|con (comida|alimentos|las comidas|alcohol)|es segur*)`,
      'dosis [_] (máxima|habitual|recomendada|normal|segura|olvidada|doble|usual)',
    ],
    exceptions: NON_MEDICAL_TAKE,
  },
};
