import { expect } from "vitest";

/** A person's conversation with the bot, held through the socket. */
export async function talk(person) {
  const [line, { id }] = await Promise.all([person.connect(), person.botConversation()]);
  const history = async () => (await person.api.getHistory({ id, query: { limit: 100 } })).items;
  return {
    ...line,
    id,
    history,
    notices: async () => (await history()).filter(({ help }) => help?.topic === "notice"),
    /** Resolves to the reply. */
    async ask(text) {
      const ack = await line.send(id, text);
      expect(ack).toMatchObject({ ok: true });
      return line.hears(
        "message:new",
        ({ conversationId, seq }) => conversationId === id && seq === ack.message.seq + 1,
      );
    },
  };
}

export async function ask(person, text) {
  return (await talk(person)).ask(text);
}

export const paths = ({ help }) => help.buttons.flatMap(({ path }) => path ?? []);

export const bullets = ({ body }) => body.match(/(?<=^• ).*/gm) ?? [];

export const cardTitles = ({ help }) => help.listings.map(({ title }) => title);
