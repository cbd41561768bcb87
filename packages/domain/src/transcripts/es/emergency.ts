import { joinAlternatives } from '../phraseAutomaton';
import type { SearchRule } from '../phraseMatcher';
import { MEDICINE, RELATIVE } from './vocabulary';

const PERSON = `(${RELATIVE}|viejo|vieja|compañer*|^él|ella|alguien)`;
const BODY_PART = joinAlternatives([
  'cabeza|frente|cara|boca|labio*|lengua|cuello|espalda|costilla*|cadera|lado|cuerpo|hombro',
  'brazo*|codo|muñeca|mano|manos|dedo*|pierna*|rodilla*|tobillo|pie|pies|hueso|fémur',
  'ceja|nariz|nuca|cráneo|barbilla|columna|clavícula|cintura',
  'ojo|ojos|oído|garganta|estómago|barriga|tripa|panza|vientre|apéndice|pulmón|pulmones|puntos',
]);
const UNABLE = joinAlternatives([
  '(no|apenas|ni) [me|se|lo|la|le] (puedo|puede|logro|logra|consigo|consigue) [ni]',
  '(no (soy|es) capaz|incapaz) de|sin poder|((no tengo|sin) fuerza*|muy débil) para',
]);
const PAIN = joinAlternatives([
  'dolor|(tengo|unos|los|con|fuertes) dolores|dolorid*|duele*|doliendo|dolido|punzada*|pinchazo*|jaqueca',
  'retortij*|cólico*|calambre*',
]);
const FAINTNESS = '(maread*|mareo*|mareé|vértigo)';
const SYMPTOM = joinAlternatives([
  'débil|debilidad|sudo*|sudando|vomit*|náuseas|tembl*|tiembl*|borros*|confundid*|confus*|fiebre|enferm*',
  'desorientad*|pálid*|hormigueo|escalofríos|tiritando|diarrea|ronchas|herida|ahogo',
]);
const SEVERE = joinAlternatives([
  'insoportable|inaguantable|terrible*|horrible*|horrores|espantos*|tremend*|atroz|intens*|agud*|punzante',
  'fuerte*|fortísim*|fuertísim*|muchísim*|demasiado|peor|grave|no (aguanto|soporto)|nunca … (así|tanto|tan)',
  'de (repente|pronto|golpe)|repentin*',
  'me (mata|está matando)|rabiando|tanto que',
]);
const INJURY =
  '(rompí|rompió|roto|rota|partí|partió|partido|abrí|abierto|quebr*|disloc*|disloqué|zafó|quemé|quemó|quemado)';
const NUMBNESS = joinAlternatives([
  'torc*|tuerce|chuec*|enchuec*|paraliz*|entum*|adormec*|se (me|le) [ha|está] (duerme|durmi*|dormido)',
  'me (falla*|falló|doblaron)|tengo dormid*',
  'no [me] [lo|la|las] (siento|siente|muevo|mueve|responde*)|(sin|no tengo) fuerza*',
]);
const SUPPORT = '(andador*|andadera|bastón|silla [de ruedas]|escalera|taburete|banquito)';
const VITAL_SIGN =
  '(el (corazón|pulso|oxígeno|habla)|la (presión|tensión|glucosa|respiración|vista))';
const OWN_BODY = `((el|la|los|las|mi|mis|del|al|un|una|media|medio) ${BODY_PART}|${VITAL_SIGN})`;
/** Ordinary on its own, and an emergency together with a sign of distress. */
const COMPLAINT = `(${PAIN}|${FAINTNESS}|${SYMPTOM})`;
const DISTRESS = joinAlternatives([
  `${SEVERE}|${UNABLE} !(dormir|encontrar|recordar|oír|abrir|leer|ir|tomar*|medir*|poner*)`,
  `miedo|asustad*|urgente|ayuda $|descontrolad*|no (veo|hablo) (bien|$)|no (para|se me (quita|pasa))|tan (${FAINTNESS}|débil|mal) que`,
]);
const DAMAGE = joinAlternatives([
  `${INJURY}|rebané|rajé|clavé|revent*|explotar|abrieron|destroc*|destroz*|aplast*|machuqué|pillé|lastim*|desgarr*`,
  'atrapad*|atorad*|hinchando|débil y|morad*|colgando|dejé de',
]);
const HAZARD = '(fuego|humo|humareda|gas|quemado|chispas)';
const HOME =
  '(casa|cocina|edificio|piso|*partamento|cuarto|habitación|recámara|dormitorio|sala|salón|baño|garaje|sótano|pasillo|patio|jardín)';
const STRANGER = '(alguien|(un|unos) (hombre*|señor|tipo*|extraño*|desconocido*))';
const TOOK =
  '(tomé|tomado|tragué|tragado|puse|puesto|inyecté|inyectado|bebí|bebido|se (tomó|tragó))';
const PACKAGE = '(frasco|bote|botella|pomo|caja|tira|blíster|paquete)';
const CRY =
  '(ay|dios [mío]|por favor|por dios|alguien|rápido|kinbell|oiga|ya|urgente*|ahora|inmediatamente|enseguida|deprisa)';
const HELP = '(ayuda|ayúdame|ayúdeme|ayúdenme|ayudad*|ayúdennos|ayúdanos)';

export const emergency: SearchRule = {
  phrases: [
    // Cries for help and requests for emergency services
    `^[${CRY}] [${CRY}] ${HELP} [${CRY}] [${CRY}] ($|${HELP}|me|no|mi|estoy|se|que|hay|tengo|a levantarme)`,
    'socorro|auxilio|emergencia|ambulancia !(llegó|vino|se llevó)|paramédico*|llam* al hospital $',
    'sálv* $|es (urgente $|una urgencia)|estoy en peligro|algo [malo] me (pasa|está pasando)',
    'me (pasa|está pasando) algo',
    '(ven|venga|vengan|venid) (rápido|pronto|corriendo)|venga alguien|(necesito|mand*) a alguien $',
    'alguien [que] (me ayude|venga)',
    '(pid*|busca|busque*|consig*|mand*|traig*) ayuda',
    'necesito (ayuda|atención|asistencia) [por favor] ($|urgente*|ya|ahora|rápido|médica|inmediata*|me|no)',
    '(^|llam*|marc*|marqu*|avis*|necesit*|venga*|traig*|mand*|habl*) [al|a] [la|el|los] (911|112|061|nueve (once|uno uno)|ciento doce|uno uno dos|urgencias|emergencias)',
    '(llam*|marc*|marqu*|avis*|necesit*|venga*|trae|traig*|mand*|habl*) [a] (la|los) (policía|bomberos|patrulla|guardia civil|carabineros|cruz roja)',
    '^(policía|bomberos|un médico) [por favor] $|(^|un) (médico|doctor) (rápido|pronto|urgente*)',
    '(necesito|llam*|traig*|trae|busc*|busqu*|venga) [a] un (médico|doctor)',
    `^[${CRY}] (llam*|avis*|trae|traigan|[manda a|ve a] busca*) (al|a la) (médic*|doctor*) [${CRY}] [mismo] $`,
    '(llév*|(necesito|tengo que) ir) (al hospital|a urgencias|a emergencias|a un hospital) !(mañana|el)',
    // Falls and immobility
    `se [me] (volcó|volteó|resbaló|fue) (el|la) ${SUPPORT}|me [ha] (vino|cayó|caído) … encima`,
    'me [he] (caí|caído|resbalé|resbalado|patiné|escurrí|desbarranqué|tropecé|tropezado)',
    '(^|yo|y) (caí|resbalé|tropecé)|pisé mal|mal paso|(y|^) rodé|(perdí|pierdo) el equilibrio',
    'me (voy a caer|caigo $)|rodé por|(bajé|caí) rodando',
    '(acabo de|vuelto a|volví a) caer*|(tuve|tenido|sufrí|sufrido|di) una [_] caída',
    'me (fui|he ido|vine) (al (suelo|piso)|(para|hacia) atrás|de (boca|bruces|espaldas|cabeza|lado))',
    `${PERSON} se [me] [ha] (cayó|caído)`,
    `se [me] [ha] (cayó|caído) (mi ${PERSON}|por las escaleras|y no)`,
    `${UNABLE} (levantarme|levantarse|levantarl*|moverme|moverse|pararme|incorporar*|enderezar*|voltear*|dar* la vuelta|poner* (de|en) pie|salir de la (bañera|tina|ducha|regadera|cama))`,
    `${UNABLE} (levantar|mover|parar|caminar|andar|hablar|tragar|ver nada) ($|bien|y|ni|del|de (la|aquí)|sol*|desde|porque|nada|${HELP}|por favor|me|estoy)`,
    `${UNABLE} (mover|levantar|sentir) [la mitad de] [_] [_] ${BODY_PART}`,
    'no me (sostengo|sostiene*|tengo (en|de) pie)|me (tiró|tiraron|empujó|empujaron|tumbó)',
    `(estoy|sigo|llevo …|quedé|desperté|acabé|encontré …|tumbad*|tendid*|caíd*|${PERSON} está) en el (suelo|piso)`,
    '(suelo|piso) y no (me|se)|contra el (suelo|piso)|al (caer|caerme) $',
    `(estoy|sigo|llevo …|quedé|quedado|(^|${PERSON}) está) [aquí|muy|gravemente] (tirad*|herid*|malherid*|lastimad*|lesionad*|atrapad*|encajad*|atorad*|atascad* en (la|el) (bañ*|tina|ducha)|encerrad* en el)`,
    // Injuries
    `${OWN_BODY} & (${DAMAGE}|${NUMBNESS})`,
    'me [he] (di|dado|pegué|pegado) un [buen|_] (golp*|porrazo|trancazo|batacazo|costalazo|tortazo|trompazo|sentón|resbalón)',
    '(golpe*|pegué|pegado|di [_] en) … cabeza',
    'me [he] (corté|cortado|quemé|quemado|escaldé|lastimé|lastimado|(hice|hecho) [mucho|un|una] (daño|corte|herida|quemadura))',
    'fractur*|descalabr*|electrocut*|(dio|dado) (la corriente|una descarga|un calambrazo)',
    '(cayó|eché|tiré|derram*) … hirviendo',
    '(herida|corte|quemadura) … (profund*|grave|abierta)',
    '(tuve|tenido|habido|hubo|sufrí) un accidente',
    'sangrando|sangro|sangra|sangrar|sangrado|desangr*|hemorragia',
    'sangre & (much*|vomit*|tos|tosiendo|toso|escup*|orin*|perdiendo|echando|botando|sale|saliendo|no (para|puedo parar)|por (todas|todos)|charco|chorr*|llen*)',
    // Heart, breathing, stroke and consciousness
    `(brazo izquierdo|mandíbula … brazo|brazo … mandíbula) & (${PAIN}|hormig*)`,
    `${BODY_PART} [izquierd*|derech*] (dormid*|caíd*|muert*)|(cayó|caído) … (la|media) cara`,
    '(estalla*|revienta|reventar|explota*) la cabeza|(cuarenta|40|mucha|ardiendo) [de|en] fiebre',
    'fiebre (muy alta|altísima|de (cuarenta|40))|delira*|vomit* negro|no (paro|dejo|puedo parar) de vomitar',
    `${COMPLAINT} & ${DISTRESS}`,
    `(^|(me|tengo|siento) …) ${OWN_BODY} … ${DISTRESS}|no (aguanto|soporto) ${OWN_BODY}`,
    `(${FAINTNESS}|${PAIN}) & ${SYMPTOM}`,
    `${SYMPTOM} … ${SYMPTOM}`,
    '(siento|encuentro|estoy|puse|poniendo) (muy (mal|mala|malo|malit*|maread*|grave|enferm*)|fatal|malísim*)',
    'mucho dolor',
    `(pecho|corazón) & (${PAIN}|aprieta*|apret*|opresión|oprim*|presión en|arde|ardor|peso|aplast*|quema|molestia*|cerr*|cierra)`,
    '(corazón|pulso) & (muy (rápido|fuerte|deprisa|lento)|rapidísimo|aceler*|a mil|me (sale|va a salir)|desboc*|golpea|salta|brinca|rar*|fall*|parando)',
    'infarto|ictus|derrame|embolia|trombosis|acv|taquicardia|palpitaciones|es (el|mi) corazón $',
    '(el|del|mi) (pecho|esternón)|sud* frío*',
    '(ataque|paro) (al corazón|cardíaco|de asma|epiléptico)|convuls*|reacción alérgica',
    '(dando|dio|dado|va a dar|teniendo) (algo $|un (ataque|síncope|patatús|soponcio|bajón))',
    '(no|cuesta|costando|dificultad*|difícil|apenas|problema*|duele|sin|dej* de) [_] [_] (respirar|respiro|respira|respirando)',
    `(falt*|sin|no (me|le) (llega|entra)|se me (va|corta)|${UNABLE} (coger|agarrar|tomar|jalar)) [mucho|bien] [el|la|de] (aire|aliento|respiración|oxígeno)`,
    '(me|se) (ahogo|ahoga|sofoco)|ahogando*|asfixi*|atragant*',
    'respir* ([muy] mal|peor|con dificultad|raro)',
    '(garganta|lengua|labios|cara) & (hinch*|inflam*|enorme|cierra|cerr*|morad*|azul*|ator*|atasc*|atravesad*)',
    'no me salen las palabras|(traba|trabó|enreda) (la lengua|el habla)',
    '(habla|hablo|hablando) [muy] (raro|enredado|trabad*)',
    '(nubla|nubló|nublando|va|fue|ido) la vista',
    'no (veo|puedo ver) (nada $|[nada] (de|con|por) (un|el) ojo)',
    '(veo|me puso) [todo] (doble|negro)|me da vueltas|(puso|puesto|poniendo|está) (morad*|azul $)',
    '(de repente|de pronto|de golpe|quedé|quedado) & (no veo|no puedo ver|ciega|ciego)',
    'perd* (el (conocimiento|sentido|habla)|la (conciencia|vista|sensibilidad|fuerza))|desmay*',
    'desvane*|desfall*|desplom*',
    'inconsciente',
    'no (reacciona|[se] despierta|tiene pulso|vuelve en sí|está consciente|abre los ojos)',
    `espuma por la boca|${UNABLE} (despertar|despertarl*)`,
    `(${PERSON}|(frí*|ties*|pálid*) … y) no [me] ((responde|contesta) y|responde $|se mueve)`,
    'creo que (está|se ha) muert*|se quedó ties*',
    `(azúcar|glucosa|presión|tensión|oxígeno) & (muy (alta|baja|alto|bajo)|altísim*|bajísim*|(bajó|subió|bajado|subido) much*|de golpe|dispar*|${FAINTNESS}|${SYMPTOM}|doscient* !(cuánt*)|por (las nubes|los suelos))`,
    // Overdose, poisoning and self-harm
    `${TOOK} (dos veces|[el] doble) & ${COMPLAINT} & ${MEDICINE}`,
    'sobredosis|intoxi*|envenen*',
    `${TOOK} … (lejía|cloro|veneno|lavandina|detergente|amoníaco|limpia*|insecticida|pila)`,
    `(equivoqué|equivocado|confundí|confundido|me (pasé|he pasado)) [de|con] [el|las|los|la] ${MEDICINE}`,
    `me ${TOOK} … (por (error|equivocación)|sin querer)`,
    `${TOOK} (todas|todos) … (de dormir|para dormir|somníferos|de golpe|de una [sola] vez|pastillas juntas|del (frasco|bote)|de la (caja|semana))`,
    `${TOOK} [como|unas|más de] (demasiad*|much*|un montón de|un puñado de|de más|diez|quince|veinte|treinta|10|15|20|30) !(unidades|gotas) ${MEDICINE}`,
    `${TOOK} (demasiadas|demasiados|de más) $`,
    `${TOOK} … ${MEDICINE} (de más|equivocad*|que no era*|de mi ${RELATIVE})`,
    `${TOOK} ((todo el|toda la|medio|media) ${PACKAGE}|(el|la|un|una) ${PACKAGE} (enter*|complet*))`,
    'me (muero|estoy muriendo|siento morir|voy a matar)|voy a morir*|muriéndome',
    '(quiero|ganas de) morir*|matarme|quiero matar $',
    'suicid*|quitar* la vida|(acabar|terminar) con (mi vida|todo $)|vida no (vale|tiene sentido)',
    'quiero hacer* daño|no despertar* [más] $',
    '(ojalá|mejor|quisiera|preferiría) [me|estar|estuviera] (muert*|morir*|muriera)',
    '(no (quiero|tengo ganas de|vale la pena|merece la pena)|cansad* de|sin ganas de) (vivir !(en|con|aquí|sol*)|seguir viv*|estar viv*)',
    // Fire, gas and intruders
    `(oigo|escucho) [a] (${STRANGER}|pasos) (dentro|abajo|en (mi|el|la) ${HOME})`,
    '^fuego|incendi*|monóxido|(en|hay|salen|veo) llamas',
    `${HAZARD} & (hay !(que)|huel*|olor|apesta|sale*|saliendo|entra*|echa*|fug*|escap*|llen*|mucho|veo|prendi*|agarró|cogió|abierto|suena|sonando|saltado|saltó|pitando)`,
    `(${HOME}|algo|cortina*|sartén|estufa|horno|colchón|aceite|enchufe) & (quemando*|se [me] (quema|ha prendido)|prendió|arde|ardiendo|inund*|explot*)`,
    '(^[al]|un|unos|hay|entr*) (ladrón|ladrones|ratero*)|intruso*|(entr*|meti*) a robar',
    '(forzando|rompiendo|tumbando|forzaron|rompieron) (la|mi) (puerta|ventana|cerradura|chapa|reja)',
    `${STRANGER} & (metió|metido|metiendo|(quiere*|queriendo|intenta*|trata* de) (entrar|meter*|abrir)|(entró|entrado|entrando|hay) … (dentro|(en|a) (mi|el|la) ${HOME}))`,
    'me (están|está|han|ha) (roba*|ataca*|asalta*|atropellado|apuñalado|pegando|pegado|golpeando|amenazando|disparado|mordido)',
    'me (robaron|asaltaron|atacaron|atacó|atropell*|dispararon|apuñal*|mordió|picó (un alacrán|un escorpión|una (víbora|serpiente|culebra)))',
  ],
  exceptions: [
    // Idioms
    'me (muero|estoy muriendo) (de (hambre|sed|sueño|[la] risa|ganas|frío|calor|aburrimiento|vergüenza)|por|del susto)',
    '(corté|cortado) (el (pelo|cabello)|las uñas)|corte de pelo|(rompió|partió|parte) el corazón',
    'caí (en la (cuenta|trampa|tentación)|de (risa|sueño))|ataque de (risa|tos)',
    `tropecé con (un|una|mi) ${PERSON}|(${PERSON}|doña|tía|a|con) socorro|me ahogo en un vaso`,
    'aire acondicionado|(parche|crema|pomada) en el pecho|análisis de sangre',
    '(con|sin|(recibo|factura|precio) del) gas|a fuego (lento|medio)',
    '(contacto*|salida) de emergencia',
    'muchísimas gracias|(para el|la del) (dolor|corazón)|(para|de) la (presión|tensión)',
    '(para|de|en) los ojos|enfermer*',
    // Denials
    'no es (una|ninguna) (emergencia|urgencia)|no necesito (ayuda|una ambulancia|un médico)',
    'no es urgente',
    'no (me (he caído|caí|hice daño) !(y|en|de|del|por|al)|me duele|tengo dolor)',
    // The past, and stories
    `(me caí|me ${INJURY}|(tuve|tuvo|dio) (un|una)) … (el (año|mes) pasado|hace [_] (años|meses))`,
    `(el (año|mes) pasado|hace _ (años|meses)|de (niña|niño|joven)) (me caí|me ${INJURY}|[me] (tuve|dio) (un|una) _)`,
    '(murió|falleció|murieron) (de|en|por) _ [_] [_]|(apagaron|del) [el] incendio',
    'incendio (dejó|causó|destruyó)',
    '^[por favor] (pon|ponme|reproduce|toca|cuéntame|háblame) _ [_] [_] $',
    '(canción|película|libro|historia|chiste|noticias) [de|del|sobre] [el|la|los|un|una] _',
  ],
};
