/** Words that tell whether a message is about the app at all. */
export const context = {
  /** Each of these makes up for one foreign word. */
  AT_HOME: `
    APP, gm, dm, campaign, listing, oneshot, feed, pfp, lfg, ttrpg, applicant, party chat, bot,
    MY GAME|players|session|profile|application|character|avatar|bio, mod, moderator, dndbeyond,
    PLATFORM, SYSTEM GAME`,

  /** Questions on how a game is played belong at the table. */
  GAME_RULES: `
    spell, cantrip, d4, d6, d8, d10, d12, d20, d100, 1d20, 2d6, 4d6, 3d6, 1d6, 1d8, dice, die roll,
    saving throw, death save, advantage, disadvantage, initiative, armor, armour, ac, dc, thac0, hp,
    hit points|dice, damage, attack, crit, critical, grapple, feat, proficiency, modifier, bonus,
    short|long rest, concentration, reaction, opportunity, sneak, smite, rage, wild shape, ritual,
    fireball, eldritch, counterspell, potion, weapon, sword, longsword, bow !out, shield, loot, trap,
    monster, dragon, goblin, beholder, lich, mimic, undead, zombie, encounter, cr, xp, npc, villain,
    bbeg, tavern, dungeon, riddle, puzzle, plot hook, lore, alignment, stealth, perception, insight,
    persuasion, athletics, skill|ability|sanity|strength check|roll, darkvision, exhaustion, stunned,
    prone, flanking, cast, spellcasting, spellbook, magic, magical, rules, ruling, raw, rulebook,
    handbook, phb, dmg, mechanic, point buy, standard array, optimal, optimize, min max, sanity,
    best ~ class|build|race|subclass|CLASS, good ~ class|build|race|name|backstory, name ideas,
    idea|ideas for, tips|advice for|on, calculate, creature, enemy, enemies, heal, teleport, summon,
    familiar, attune, attunement, resurrect, revivify, polymorph, invisibility, disengage, dash,
    poison, curse !of, melee, ranged, gold pieces, treasure, balance, generate, roll, action, deity,
    in|during combat, stack, scroll of, wand, sending stone, disguise, multiattack, per turn|round`,

  /** Subjects that the app has nothing to do with, though they borrow its words. */
  OUTSIDE_WORLD: `
    bank, banking, atm, cash, credit, debit, loan, mortgage, tax, insurance, stock, invest, salary,
    paypal, venmo, bitcoin, crypto, dollar, billing, invoice, refund, savings, retirement, 401k,
    pension, visa, passport, license, licence, permit, citizenship, for a job, jobs, job application,
    resume, internship, interview, college, university, scholarship, homework, exam, essay, degree,
    flight, airline, airport, hotel, uber, taxi, restaurant, reservation, ticket, package, parcel,
    car, truck, bike, tire, tyre, engine, oil, recipe, cook, bake, oven, pizza, coffee, wine, beer,
    movie, film, tv, netflix, song, album, singer, band, actor, novel, anime, episode, concert,
    football, soccer, basketball, baseball, hockey, tennis, golf, nba, nfl, mlb, olympics, cricket,
    super bowl, world cup, playoffs, chess, poker, blackjack, casino, lottery, monopoly, video game,
    board game, xbox, playstation, ps5, nintendo, steam, minecraft, fortnite, pokemon, zelda,
    facebook, instagram, twitter, tiktok, snapchat, youtube, whatsapp, linkedin, spotify, amazon,
    google, reddit, windows, excel, photoshop, printer, router, bluetooth, airpods, fitbit, itunes,
    javascript, python, css, html, sql, git, weather, forecast, president, election, senate, congress,
    government, political, country, war, police, court, doctor, dentist, hospital, therapy, medicine,
    symptom, vaccine, diet, workout, gym, yoga, makeup, sunscreen, paint, wall, wood, wooden, door,
    bed, glasses, stain, carpet, kitchen, garden, plant, cat, dog, birthday, wedding, dinner, museum,
    alarm, timer, playlist, shopping, grocery, postoffice, bookreport, famous, celebrity, invented,
    apartment, lease, landlord, rent, company, business, marketing, mexico, career, military`,
};
