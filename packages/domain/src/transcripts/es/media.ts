import type { MediaPhrases } from '../phraseTables';

const ASK = '[puedes|puede|podrías|podría]';
const MEDIA =
  '[esto|eso|esta|[el|la|al|a la|esta|este|de] (música|canción|vídeo|pista|tema|sonido|volumen|reproducción)]';
const A_BIT = '[un (poco|poquito)|tantito] [más]';

export const media: MediaPhrases = {
  play: [
    `${ASK} (reproduc*|reproduzca|reanud*|continúa|continúe|continuar|sigue|siga|seguir|[dale [al]] play) [tocando|con] ${MEDIA}`,
    `${ASK} (pon|ponga|poner|toca) [la|el] (música|vídeo|canción)`,
  ],
  pause: [
    `${ASK} ([pon* [en]] pausa|pausar|pause|páusal*|para|pare|parar|páral*|detén*|alto|basta|stop|apag*) ${MEDIA}`,
  ],
  next: [
    `${ASK} [pon|ponga|poner|(pasa|pase|pasar) [a|al]] [la|el] [canción] (siguiente|próxima|próximo|otra|otro|que sigue) ${MEDIA}`,
    `${ASK} (salta|salte|saltar|sáltal*|cambia|cambie|cambiar|cámbial*) ${MEDIA}`,
  ],
  louder: [
    `${ASK} (sube|suba|subir|súbel*|súbal*|aument*) ${A_BIT} ${MEDIA} ${A_BIT}`,
    `[pon* ${MEDIA}] ${A_BIT} más (alto|alta|fuerte|volumen|duro|recio)`,
    'no (se (oye|escucha)|[lo|la] (oigo|escucho)) [nada]',
    '[está] (muy|demasiado) (bajo|baja|bajito)',
  ],
  quieter: [
    `${ASK} (baja|baje|bajar|bájal*|bájel*|disminu*|reduce) ${A_BIT} ${MEDIA} ${A_BIT}`,
    `[pon* ${MEDIA}] ${A_BIT} (más (bajo|baja|bajito|suave|flojo)|menos (volumen|fuerte|alto))`,
    '[está] (muy|demasiado) (alto|alta|fuerte)',
  ],
};
