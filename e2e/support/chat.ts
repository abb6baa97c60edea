/** The open chat's messages, apart from the previews on the screen beneath it. */
export const conversationOf = (page) => page.getByRole("log", { name: "Conversation" });
export const composerOf = (page) => page.getByRole("textbox", { name: "Message" });

export async function say(page, text) {
  await composerOf(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}
