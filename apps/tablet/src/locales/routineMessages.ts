import { defineMessages } from '@kinbell/domain';

export const routineMessages = defineMessages({
  en: {
    greeting: 'Hello, {{name}}. Today is {{date}}.',
    noTodos: 'There is nothing on your to-do list.',
    todos_one: 'There is one thing on your to-do list.',
    todos_other: 'There are {{count}} things on your to-do list.',
    fact: "Here is today's fact. {{fact}}",
    closingQuestion: "Is there anything you'd like to ask me?",
    farewell: 'All right. Talk to you later.',
    checkin: 'Hello, {{name}}. How are you feeling today?',
    contactCallReminder:
      "Hello, {{name}}. It's time for a chat with {{contactName}}. Shall I ask {{contactName}} to call you?",
    familyCallReminder:
      "Hello, {{name}}. It's time for a chat with your family. Shall I ask them to call you?",
  },
  es: {
    greeting: 'Hola, {{name}}. Hoy es {{date}}.',
    noTodos: 'No tiene tareas pendientes.',
    todos_one: 'Tiene una tarea pendiente.',
    todos_other: 'Tiene {{count}} tareas pendientes.',
    fact: 'Esta es la curiosidad de hoy. {{fact}}',
    closingQuestion: '¿Quiere preguntarme algo?',
    farewell: 'Muy bien. Hasta luego.',
    checkin: 'Hola, {{name}}. ¿Cómo se encuentra hoy?',
    contactCallReminder:
      'Hola, {{name}}. Es hora de hablar con {{contactName}}. ¿Le pido que le llame?',
    familyCallReminder: 'Hola, {{name}}. Es hora de hablar con su familia. ¿Le pido que le llame?',
  },
  zh: {
    greeting: '{{name}}，您好。今天是{{date}}。',
    noTodos: '您没有待办事项。',
    todos_other: '您有{{count}}件待办事项。',
    fact: '今天的小知识：{{fact}}',
    closingQuestion: '您有什么想问我的吗？',
    farewell: '好的，回头再聊。',
    checkin: '{{name}}，您好。您今天感觉怎么样？',
    contactCallReminder:
      '{{name}}，您好。该和{{contactName}}聊聊天了。要我请{{contactName}}给您打电话吗？',
    familyCallReminder: '{{name}}，您好。该和家人聊聊天了。要我请家人给您打电话吗？',
  },
});
