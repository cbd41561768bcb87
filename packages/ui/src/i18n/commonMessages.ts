import { defineMessages } from '@kinbell/domain';

export const commonMessages = defineMessages({
  en: {
    add: 'Add',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    loading: 'Loading',
    retry: 'Try again',
    save: 'Save',
    undo: 'Undo',
    startupFailedTitle: "Kinbell can't open its saved information",
    startupFailedBody:
      'Nothing has been erased. It will keep trying. If this stays, restart the device.',
  },
  es: {
    add: 'Añadir',
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    loading: 'Cargando',
    retry: 'Reintentar',
    save: 'Guardar',
    undo: 'Deshacer',
    startupFailedTitle: 'Kinbell no puede abrir sus datos guardados',
    startupFailedBody:
      'No se ha borrado nada. Seguirá intentándolo. Si no cambia, hay que reiniciar el dispositivo.',
  },
  zh: {
    add: '添加',
    back: '返回',
    cancel: '取消',
    close: '关闭',
    delete: '删除',
    loading: '正在加载',
    retry: '重试',
    save: '保存',
    undo: '撤销',
    startupFailedTitle: 'Kinbell 打不开已保存的信息',
    startupFailedBody: '所有内容都还在，正在继续尝试。如果一直这样，请重启设备。',
  },
});
