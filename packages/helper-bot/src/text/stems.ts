import { stem } from "porter2";

import { tableOf } from "./lists";

export const irregularForms = tableOf(`
  sent = send, took|taken = take, made = make, got|gotten = get, ran = run, wrote|written = write,
  hid|hidden = hide, left = leave, went|gone = go, came = come, gave|given = give, saw|seen = see,
  said = say, told = tell, found = find, lost = lose, forgot|forgotten = forget, heard = hear,
  kept = keep, chose|chosen = choose, built = build, met = meet, spoke|spoken = speak, won = win,
  shown = show, withdrew|withdrawn = withdraw, threw|thrown = throw, brought = bring, paid = pay,
  began|begun = begin, broke|broken = break, wore|worn = wear, stole|stolen = steal, has|had = have,
  gms = gm, dms|dmed|dming = dm, pms|pmed|pming = pm, pcs = pc, pfps = pfp, gcs = gc, rpgs = rpg,
  ttrpgs = ttrpg, vtts = vtt, gming|gmed = gm
`);

/** Words that porter2 would merge with a keyword of another meaning. */
const separateMeanings = tableOf(`
  applicant|applicants = applicant, adding|added|adds = add, listing|listings = listing,
  reporter|reporters = reporter, important|importance = important, settings = settings,
  personal = personal, personality = personality, acceptable = acceptable, activity = activity,
  advertiser|advertisers = advertiser, advertisement|advertisements = advertisement,
  applicable = applicable, community = community, moderate|moderately = moderately,
  officer = officer, position = position, creative = creative, creator = creator,
  accountant|accounting = accountant, characteristic|characteristics = characteristic,
  hostile = hostile, timing = timing, evening|evenings = evening, opening|openings = opening,
  recently = recently, likely = likely, banner|banners = banner, classic|classical = classic,
  currently = currently, designer = designer, equipment = equipment, generic = generic,
  participant|participants = participant, active = active, edition|editions = edition, past = past,
  conversion = conversion, customer|customers = customer, informal = informal, quite = quite,
  responsible|responsibility = responsible, initiative = initiative, polite|politely = polite,
  organic = organic, publication = publication, relative = relative, locally = locally
`);

export function stemOf(word: string): string {
  return separateMeanings.get(word) ?? stem(irregularForms.get(word) ?? word);
}

/** "Applied" and "players" say more than "apply" and "player", so they match only themselves. */
export function isInflected(word: string): boolean {
  return irregularForms.has(word) || (/(?:ed|ing|s)$/.test(word) && stemOf(word) !== word);
}

/** "Deletion" and "privately" share a stem with "delete" and "private", but not a meaning. */
export function isDerived(word: string): boolean {
  return (
    /(?:ion|al|ance|ment|ful|ity|ator|ifier|ally|[^lp]ly)$/.test(word) && stemOf(word) !== word
  );
}

/** The regular forms that a word could take; not all of them are English. */
export function possibleForms(word: string): string[] {
  const root = word.replace(/e$/, "");
  const beforeSuffix = root.replace(/y$/, "i");
  const doubled = word + word.slice(-1);
  return [
    `${word}s`,
    `${beforeSuffix}es`,
    `${beforeSuffix}ed`,
    `${root}ing`,
    `${doubled}ed`,
    `${doubled}ing`,
  ];
}
