import { expect, it } from 'vitest';

import { createTestCircle } from '../fixtures/circles';
import { createTestTodos, listTestTodos } from '../fixtures/todos';
import { speakTranscript } from './previewSession';
import { setUpPreviewSession } from './setUpPreviewSession';
import { openTodoLists } from './todoPages';

const session = setUpPreviewSession();

it('checks a double-tapped item once and keeps its position while a phone adds an item', async () => {
  const circle = await createTestCircle(session.server);
  await createTestTodos(circle, 30);
  const { tablet, phone } = await openTodoLists(session, circle);
  const row = tablet.getByRole('checkbox', { name: /Item 14/ });
  await row.click({ trial: true });
  const initialBounds = await row.boundingBox();
  await phone.getByLabel('New item').fill('Buy bread');

  await Promise.all([row.dblclick({ delay: 50 }), phone.getByLabel('New item').press('Enter')]);
  await tablet.getByText('Buy bread').waitFor();
  await phone.getByRole('checkbox', { name: /Item 14/, checked: true }).waitFor();

  const doneItems = (await listTestTodos(circle)).filter(item => item.done);
  expect(doneItems).toMatchObject([{ text: 'Item 14' }]);
  expect(await row.isChecked()).toBe(true);
  expect(await row.boundingBox()).toEqual(initialBounds);
});

it('shows a dictated item on the phone after a tap on "Yes, add it"', async () => {
  const { tablet, phone } = await openTodoLists(session, await createTestCircle(session.server));
  await tablet.getByRole('button', { name: 'Add', exact: true }).click();
  await speakTranscript(tablet, 'buy stamps');
  await tablet.getByRole('button', { name: 'Yes, add it' }).click();
  expect(await phone.getByRole('checkbox').innerText()).toBe('Buy stamps\nAdded by Rosa');
});

it('keeps the focus for the next item after Add on the phone', async () => {
  const circle = await createTestCircle(session.server);
  const phone = await session.openPhone({ account: circle.owner });
  await phone.getByRole('tab', { name: 'To-do' }).click();
  await phone.getByLabel('New item').click();
  for (const text of ['Bread', 'Eggs']) {
    await phone.keyboard.type(text);
    await phone.getByRole('button', { name: 'Add', exact: true }).click();
    await phone.getByRole('checkbox', { name: `${text} Added by you` }).waitFor();
  }
  expect(await listTestTodos(circle)).toMatchObject([{ text: 'Bread' }, { text: 'Eggs' }]);
});
