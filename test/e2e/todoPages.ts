/** Opens the to-do list of `circle` on its tablet and on its owner's phone. */
export async function openTodoLists(session, circle) {
  const tablet = await session.openTablet({ circle });
  await tablet.getByRole('button', { name: /^To-do/ }).click();
  const phone = await session.openPhone({ account: circle.owner });
  await phone.getByRole('tab', { name: 'To-do' }).click();
  return { tablet, phone };
}
