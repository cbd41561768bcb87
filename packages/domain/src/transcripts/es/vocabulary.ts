import { joinAlternatives } from '../phraseAutomaton';

export const NUMBER =
  '(#|un|una|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|once|doce|quince|veinte|treinta|cuarenta|cincuenta|cien|quinientos|mil)';

export const DOSE_UNIT =
  '(pastill*|píldora*|tableta*|comprimido*|cápsula*|gragea*|dosis|gota|gotas|gotitas|unidades)';

export const DRUG_NAME = joinAlternatives([
  'aspirina*|ibuprofeno*|paracetamol*|acetaminofén|tylenol|naproxeno|nolotil*|metamizol|diclofenaco',
  'tramadol|morfina|codeína|insulina|metformina|warfarina|sintrom|clopidogrel|estatina*',
  '*statina|*pril|*sartán|*dipino|*dipina|*olol|*azol|*cilina|*micina|*floxacino|*azepam|*azolam',
  '*oxetina|*opram|*tiazida|*isona|*asona|*profeno|*tidina|*xabán|*purinol|*butamol|*clamida',
  'adiro|gelocatil|ventolín|lexatin|valium|advil|dipirona|pregabalina|zolpidem|eliquis|xarelto',
  'digoxina|nitroglicerina|furosemida|levotiroxina|eutirox|gabapentina',
  'melatonina|orfidal|sertralina',
  '*tadina|*losina|*rizina|*apina|*triptilina|*gliptina|*flozina|*dronato|*lactona|*fenaco|*pezilo|*darona',
]);

export const MEDICINE = joinAlternatives([
  DOSE_UNIT,
  DRUG_NAME,
  'medicina*|medicamento*|medicación|remedio*|fármaco*|tratamiento|vitamina*|suplemento*|calcio',
  'antibiótico*|analgésico*|calmante*|anticoagulante*|antiinflamatorio*|diurético*|laxante*',
  'somnífero*|antidepresivo*|inhalador*|inyección|inyecciones|jarabe|pomada|parche*|colirio',
  'antiácido*|antihistamínico*|tranquilizante*|ansiolítico*|sedante*|supositorio*|magnesio|aerosol|spray',
  'cortico*|cortisona|inhalacion*|mg|miligramo*',
]);

export const RELATIVE =
  '(hija|hijo|hijos|familia|esposa|esposo|marido|mujer|herman*|mamá|madre|papá|padre|niet*|abuel*|sobrin*|nuera|yerno|cuidador*|vecin*|amig*)';
