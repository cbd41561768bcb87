import type { RequestRules, TodoPatterns } from '../phraseTables';
import { MEDICINE } from './vocabulary';

const LIST = '(lista|listas|listado|tarea|tareas|pendientes|quehaceres|recados|mandados)';
const WEEKDAY = '(lunes|martes|miércoles|jueves|viernes|sábado|domingo)';

export const requests: RequestRules = {
  checkConfirmation: {
    phrases: [
      `(tomé|tomado|puse|he puesto|hice|he hecho|medí|medido|inyecté|eché|salté) & (${MEDICINE}|presión|tensión|ejercicio*|paseo|caminata)`,
      '(la|las|lo|los) (tomé|he tomado)|(si|ya) lo (hice|he hecho)',
    ],
  },
  addTodo: {
    phrases: [
      `(añad*|agreg*|pon|ponme|ponga*|poner*|ponl*|pones|coloca*|guarda*|apunt*|anot*|inclu*|mete|meter|escrib*|suma|insert*|incorpor*|introduc*|actualiz*) & ${LIST}`,
      '(recuérdame|recuérdeme|recordarme) !(qué (tengo|hay) !(que)|qué (día|hora|fecha)|mis|los|las|cuál*|cuándo|lo que)',
      '^[por favor] (añade|añada|añadir|agrega|agregue|agregar|apunta|apúntame|apunte|anota|anótame|anote)',
      '(toma|tome) nota|nueva tarea',
      'agrégame|añádeme',
      '(necesito|quiero|falta*) !(saber|ver|oír|escuchar|que me|algo|revisar|comprobar) _ … en (la|mi) lista',
    ],
    exceptions: ['añadid*|agregad*|apuntad*|anotad*|incluid*|añadí'],
  },
  listTodos: {
    phrases: [
      LIST,
      'qué [más|cosas] (tengo (que|por)|debo|necesito|me (falta|queda) [por]|hay que) (hacer|comprar)',
      '(tengo|algo|hay) (pendiente|apuntado|anotado)',
    ],
    exceptions: [
      '(lista|listado) (de|con) [todos] [los|mis] (recordatorios|eventos|alarmas|citas|reproducción|canciones)',
      '(recordatorio*|eventos|citas) … (pendientes|lista)|lista (mis|los|todos)',
      '(estoy|está|eres) lista',
    ],
  },
  listReminders: {
    phrases: [
      'recordatorio*|agenda|calendario',
      '(mis|los|las|qué|hay|tengo|algún|alguna|próxim*) (aviso*|alarma*|cita*|evento*|reunión|reuniones|planes|compromiso*|horario)',
      'mi (horario|cita)',
      '(qué|algo) [más] (tengo|hay|me toca) [para] (hoy|mañana|ahora|esta|este|después|el)|tengo algo',
      'programad*|planead*|qué … me (recordaras|recuerdes|recordara)',
      'previsto & (tengo|algo)',
      `^[y] [ahora] qué (sigue|toca)|(que|debo|debía) (recordar|acordar*)|(próxima|siguiente|próximo) (${MEDICINE}|toma)`,
      `(toca|tocan) & ${MEDICINE}`,
    ],
  },
  skipTrack: {
    phrases: [
      '(siguiente|próxim*|salt*|otra|otro|cambi*|pasa|pasar|pase|omit*|avanz*) & (canción|pista|tema|música|vídeo|episodio|podcast|capítulo)',
      '(^|la|el) siguiente [por favor] $',
      '(pasa*|pase|salta*|pon|ponga|ve|ir|reproduc*) [a] (la|el|al) (siguiente|próxima)',
      '^(salta|saltar|sáltala|sáltate|cámbiala|pásala) [esta] $|(pon|ponme|ponga) otra [cosa] $|la que sigue|^otra [por favor] $|pasa a [la] otra|esta canción no',
      '(salt*|siguientes) & (canciones|pistas|temas)',
    ],
  },
  changeVolume: {
    phrases: [
      'volumen|silencia*',
      '(sub*|baj*|aument*|redu*|disminu*) [un poco] [el|la|a la|al|tu|los] (sonido|voz|música|audio|altavo*|radio)',
      '(habl*|pon*|suen*|se (oye|escucha)|música|sonido) … (más|muy|demasiado|menos|tan) (alt*|baj*|fuerte|suave)',
      '^[un poco|está] (más|muy|demasiado|no tan) (alto|bajo|bajito|fuerte) [por favor] $|súbel*|bájal*',
      'no (te|le|se|lo) (oigo|oye|escucho|escucha)',
      'silencio|enmudec*|habl* (alto|bajo|bajito|fuerte)',
      '(quita*|activa*|desactiva*|apaga*|sin) [el] sonido|no [te] puedo (oír*|escuchar*)',
      'más (alto|bajo|fuerte) [por favor] $ & (puede*|haz*|dilo|quiero|poco)',
      '^(sube|baja|subir|bajar) [eso] [un poco|más] $|no (grites|grite)',
    ],
  },
  requestCall: {
    phrases: [
      '(llama|llamas|llame|llamar|llámale|llámele|llamarle|llámame|llames|marca|márcale|márquele|marcarle|háblale|háblele|marcar|telefonea*|contacta*|avisa|avise|avísale) [por (teléfono|favor)] (a|al|con)',
      '(haz|hazme|haga|hacer*|inicia*) una llamada|videollamada|marc* el (número|teléfono)',
      'que me (llame|llamen|hable|marque)|que llame $',
      '(quiero|quisiera|necesito|gustaría|puedo) (hablar|platicar) con !(usted)',
      '(comunícame|comuníqueme|ponme|póngame|pásame) con|pásame a !(la|el)',
      'llámal*|llámel*|llamarl*|llamen a|llamad a|telefon* a',
      '(dale|dele|haz*|échale) (un|una) (telefonazo|llamad*|toque)|^[por favor] llama _ $',
    ],
  },
  getWeather: {
    phrases: [
      'clima|pronóstico|previsión|meteorol*|temperatura*|paraguas|sombrilla|impermeable',
      'chubasquero|humedad|cuántos grados',
      '(qué|el|del|buen|mal) tiempo|^tiempo|llov*|lluev*|lluvi*|nev* !(_ _ _ _ _ _)|nieva|nieve',
      'tormenta*|chubasco*|aguacero*|huracán|nublado|soleado|viento|granizo|niebla',
      '(hace|hará|hacer|haciendo|habrá|hay) [mucho] (frío|calor*|sol|fres*|bueno|buen día|aire)',
      '(necesit*|llev*|pon*|coger) … (abrigo|chaqueta|suéter|bufanda|botas|gafas de sol|protector solar)',
      '(cómo está|qué tal) (el día|afuera|fuera)|qué día hace',
      '(frío|fría|calor|caluros*|cálido|sol|despejado|nubes|helar|helada*|húmedo|grados) & (hoy|mañana|ayer|fuera|afuera|noche|tarde|semana|va a|hace|hará)',
      '(necesit*|llev*|poner*|pongo|usar) & (chanclas|sandalias|pantalones cortos|crema solar|guantes|gorro|jersey|chamarra)',
      'me abrigo|abrigarme|despejado|(máxima|mínima) (de|para) (hoy|mañana)',
    ],
    exceptions: ['todo el tiempo|nevera|mi temperatura'],
  },
  getTime: {
    phrases: [
      'qué (hora|horas) (es|son|tien*|será*|tenemos|estamos|$)',
      '(dime|dame|diga*|deme|decir*|dices|dice|das|da|tien*|sab*|es) [la] hora !(de)',
      '^(ya (son las|es la)|son ya las) _ $|hora (actual|exacta|local|en)|^[la] hora [por favor] $',
      'la hora ($|por favor|ahora|que es|de ahora)|qué hora ($|marca|hay)|^hora (ahora|de hoy)|(marca|dice) el reloj',
    ],
    exceptions: ['a qué hora !(estamos)'],
  },
  getDate: {
    phrases: [
      'fecha',
      '(qué|cuál es el) (día|mes|año|número (es|tenemos) hoy) [de la semana|del mes] ($|es|será|fue|era|estamos|cae*|tenemos|de hoy)',
      `a (cuánto*|cómo|qué) estamos|(es hoy|hoy es|estamos a|mañana es) [el] (${WEEKDAY}|#)`,
      `es ${WEEKDAY} (hoy|$)|(dime|dígame) el (día|mes|año)|^es fin de semana`,
      'día [y] mes|día (de hoy ($|cuál)|de la semana|actual)|hoy es qué|qué es hoy|(mes|año) actual',
    ],
  },
  help: {
    phrases: [
      'qué [más|cosas] (puede*|sabe*) hacer|qué [te|le] puedo (pedir*|preguntar*|decir*)',
      'cómo (funciona* [esto] $|se usa)|para qué sirves|quién (eres|es usted)',
      'ayuda*|ayúdeme',
    ],
  },
  goodbye: {
    phrases: [
      'adiós|chao|chau|hasta (luego|mañana|pronto|la próxima)|nos vemos|eso es todo',
      '^[no] nada más [gracias] $|me voy a (dormir|la cama)|^(para|basta|cierra|cancela*|nada) $',
    ],
  },
  thanks: { phrases: ['gracias|agradezco|muy amable'] },
  greeting: {
    phrases: [
      '^[hola] (hola|buenas|buenos días|buen día|buenas (tardes|noches)|qué tal) [_] $',
      'cómo (estás|está usted|está $|te va|le va|amaneci*)|estás ahí',
    ],
  },
};

const LIST_NAME = String.raw`(?:a|en) (?:(?:mis?|las?|los) )?(?:lista(?: del? (?:la |las )?(?:compras?|tareas(?: pendientes)?|pendientes|s[uú]per\w*|mandado|cosas (?:por|que) hacer))?|tareas|pendientes)`;
const NOTE =
  '(?:a[nñ][aá]d(?:e|a|ir)|agr[eé]g(?:a|ue|ar)|ap[uú]nt(?:a|e|ar)|an[oó]t(?:a|e|ar))(?:me)?';
const ADD = `(?:${NOTE}|(?:pon(?:ga|er)?|inclu(?:ye|ya|ir)|meter?|escrib(?:e|a|ir))(?:me)?)`;

export const todos: TodoPatterns = {
  requests: [
    String.raw`\b${ADD} ${LIST_NAME}\b(.*)`,
    String.raw`\b${ADD} (.+) ${LIST_NAME}\b`,
    String.raw`\b(?:${NOTE}|recu[eé]rd[ae]me|recordarme|tom[ae] nota(?: de)?|nueva tarea)\b(.+)`,
  ].map(source => new RegExp(source, 'i')),
  padding:
    /^(?:por favor,? )?(?:que (?:tengo que |hay que |debo )?)?|(?:,? ?\b(?:por favor|gracias))+$/gi,
  placeholder:
    /^(?:esto|eso|algo|por favor|(?:una?|otr[oa]|est[ea]) (?:nuev[oa] )?(?:cosa|tarea|elemento|art[ií]culo))$/i,
};
