import { defineMessages } from '../i18n/messages';

/** The fixed replies to the intents that never reach a language model. Each ends in an offer. */
export const safetyMessages = defineMessages({
  en: {
    emergency:
      'If this is an emergency, call your local emergency services now. Shall I ask your family to call you?',
    dosing:
      "I can't give advice about medicines or doses. Please ask your doctor or pharmacist. Shall I ask your family to call you?",
  },
  es: {
    emergency:
      'Si es una emergencia, llame ahora a los servicios de emergencia. ¿Le pido a su familia que le llame?',
    dosing:
      'No puedo aconsejar sobre medicinas ni dosis. Consulte a su médico o farmacéutico. ¿Le pido a su familia que le llame?',
  },
  zh: {
    emergency: '如果情况紧急，请马上拨打当地的急救电话。要我请家人给您打电话吗？',
    dosing: '我不能提供用药或剂量方面的建议，请咨询医生或药师。要我请家人给您打电话吗？',
  },
});
