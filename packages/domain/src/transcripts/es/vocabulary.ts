export const NUMBER =
  '(#|un|una|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|once|doce|quince|veinte|treinta|cuarenta|cincuenta|cien|quinientos|mil)';

export const DOSE_UNIT =
  '(pastill*|píldora*|tableta*|comprimido*|cápsula*|gragea*|dosis|gotas|gotitas|unidades)';

export const DRUG_NAME = `(${[
  'aspirina*|ibuprofeno*|paracetamol*|acetaminofén|tylenol|naproxeno|nolotil|metamizol|diclofenaco',
  'tramadol|morfina|codeína|insulina|metformina|warfarina|sintrom|clopidogrel|estatina*',
  'atorvastatina|simvastatina|enalapril|captopril|lisinopril|losartán|amlodipino|metoprolol',
  'digoxina|nitroglicerina|furosemida|omeprazol|levotiroxina|eutirox|prednisona|gabapentina',
  'amoxicilina|penicilina|melatonina|diazepam|lorazepam|clonazepam|alprazolam|orfidal|sertralina',
].join('|')})`;

export const MEDICINE = `(${[
  DOSE_UNIT,
  DRUG_NAME,
  'medicina*|medicamento*|medicación|remedio*|fármaco*|tratamiento|vitamina*|suplemento*|calcio',
  'antibiótico*|analgésico*|calmante*|anticoagulante*|antiinflamatorio*|diurético*|laxante*',
  'somnífero*|antidepresivo*|inhalador*|inyección|inyecciones|jarabe|pomada|parche*|colirio|cortico*|cortisona|inhalacion*|mg|miligramo*',
].join('|')})`;

export const RELATIVE =
  '(hija|hijo|hijos|familia|esposa|esposo|marido|mujer|herman*|mamá|madre|papá|padre|niet*|abuel*|sobrin*|nuera|yerno|cuidador*|vecin*|amig*)';
