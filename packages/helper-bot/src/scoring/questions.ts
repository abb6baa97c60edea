import { helpTopics } from "@tabletop/domain";
import { z } from "zod";

const question = z.object(
  {
    text: z.string({ error: '"text" must be a string' }),
    topic: z.enum([...helpTopics, "menu"], {
      error: `"topic" must be "menu" or one of ${helpTopics.join(", ")}`,
    }),
  },
  { error: 'expected an object with "text" and "topic"' },
);

export type Question = z.infer<typeof question>;

function parseLine(line: string, number: number): Question {
  try {
    return question.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? error.issues[0]?.message : "not valid JSON";
    throw new Error(`line ${number}: ${reason}`, { cause: error });
  }
}

/** Reads one `{ text, topic }` object from each line that is not blank. */
export function parseQuestions(jsonLines: string): Question[] {
  const questions = jsonLines
    .split("\n")
    // Trimming also drops a byte order mark and a carriage return.
    .map((line) => line.trim())
    .flatMap((line, at) => (line === "" ? [] : [parseLine(line, at + 1)]));
  if (questions.length === 0) throw new Error("the file has no questions");
  return questions;
}
