import { defineMessages } from '@kinbell/domain';

export const recorderMessages = defineMessages({
  en: {
    permissionInstruction: 'Opening the camera…',
    readyInstruction: 'Press Start to record a short video for your family.',
    recordingInstruction: 'Look at the screen. It stops by itself.',
    previewInstruction: 'Press Send to share this video with your family.',
    start: 'Start',
    countdown: 'Recording: {{seconds}}',
    retake: 'Retake',
    send: 'Send',
  },
  es: {
    permissionInstruction: 'Abriendo la cámara…',
    readyInstruction: 'Pulse Empezar para grabar un video corto para su familia.',
    recordingInstruction: 'Mire a la pantalla. Se detiene solo.',
    previewInstruction: 'Pulse Enviar para compartir este video con su familia.',
    start: 'Empezar',
    countdown: 'Grabando: {{seconds}}',
    retake: 'Repetir',
    send: 'Enviar',
  },
  zh: {
    permissionInstruction: '正在打开摄像头…',
    readyInstruction: '请按“开始”，给家人录一小段视频。',
    recordingInstruction: '请看着屏幕，它会自动停止。',
    previewInstruction: '请按“发送”，把视频发给家人。',
    start: '开始',
    countdown: '正在录像：{{seconds}}',
    retake: '重录',
    send: '发送',
  },
});
