// Screens below the top one stay in the page, so each action takes the last match.
export const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
export const waitForText = (page, text) => page.getByText(text).last().waitFor();
