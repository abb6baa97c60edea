/** The many ways to name the people and things in the app. */
export const things = {
  GM: "gm, dm, storyteller, keeper, referee, =host, narrator, organizer, warden",
  PLAYER: "player, member, adventurers, newbie, newcomer, participant, attendee",
  PERSON: `
    someone, anyone, person, people, user, PLAYER, guy, girl, dude, friend, buddy, folks, stranger,
    man, woman, lady, bloke, kid, teammate, partner, individual, others`,
  THEM: "him, her, them, he, she, they",
  OTHERS: `
    someone, someones, elses, another|other user|users|player|person|member|people, their, his,
    this guy|user|person|player|dude|gm|dm|girl|account, a user|guy|stranger|player|member`,
  STAFF: `
    mod, moderator, moderation, admin, administrator, staff, support team, customer service|support,
    real person|human, human, dev, developer, someone|person in charge, safety team, helpdesk`,

  GAME: `
    game, campaign, table, oneshot, adventure, chronicle, westmarch, LISTING, party, group, lfg,
    rpg, ttrpg, module`,
  LISTING: "listing, posting, my|a|the|this|that|our|lfg|lfp|game|campaign|new|old post|posts",
  PARTY: `
    party, group, table, campaign, team, crew, squad, game, guild, gang, fellowship, partymates,
    tablemates, groupmates, teammates`,
  MY_GAME:
    "MY GAME, MY SYSTEM|TONE|WEEKDAY|old|current|other|weekly|new|first|last|open [SYSTEM] GAME",
  OWN_LISTING: `
    MY ~ listing|post|posting|lfg|lfp, GAME I ~ posted|made|created|listed|run|host|published|put-up,
    MY ~ GAME ad|advert|advertisement, I posted|listed|published|put-up ~ GAME, already posted,
    after|once ~ posting|publishing|posted|published, existing|posted|published GAME`,
  AS_GM: `
    i am gm|dm|=host|storyteller|keeper, as gm|dm|=host|storyteller|keeper, gm|dm here, OWN_LISTING,
    i [am] run|host|gm|dm, my players|applicants`,
  SEAT: "seat, spot, slot, place, space, opening, vacancy, chair, room for, position",
  APPLICATION: `
    application, request, submission, join request, signups, my app|apps to|for|was|got|still,
    my apps`,
  APPLICANT: `
    applicant, candidate, hopefuls, who|that ~ applied|applying|applies|signed-up|requested,
    PERSON ~ applied|applying|applies, who|PERSON ~ wants|want|asked|asking|requested|requesting|wanting
    to join|play, prospective|potential|pending|interested|waiting PLAYER|people,
    incoming ~ APPLICATION`,
  SESSION: "session, game night, meetup, gamenight, get together, game day",
  FEED: "feed, board, search results, home page|screen, homepage, main page|screen, results",
  DETAIL: `
    title, description, tone, tag, system, platform, details, blurb, summary, recurrence, frequency,
    duration, session length, genre, vtt, pitch`,
  SEAT_COUNT: `
    seat, slot, spots, player count|limit|cap, party|group|table size, capacity, headcount,
    number|amount of players|people, max|maximum players`,
  PLAY_STYLE: `
    beginner, newbie, newbies, noob, new player, casual, weekly, biweekly, monthly, online, homebrew,
    long term, sandbox, lgbt, lgbtq, queer, friendly, fantasy, sci fi, scifi, voice, text based,
    play by post, pbp, in person, osr, roleplay, rp, combat, spooky, scary, funny, chill, veteran`,

  MESSAGE: "message, text, note, reply, comment, what I ~ typed|wrote|sent|said|type|write|send",
  CHAT: `
    chat, conversation, chatroom, channel, thread, room, messages, messaging, discussion, messenger,
    lobby`,
  EMAIL: "email, mail, inbox, gmail, outlook, hotmail, yahoo, mailbox, icloud, protonmail",
  LINK: "link, url, hyperlink",
  INTERNET: `
    internet, wifi, signal, reception, connection, network, connectivity, mobile|cell|cellular data,
    no|bad|lost|lose|poor service|data|bars, coverage, 4g, 5g, lte, hotspot, out of data, server`,
  PHONE: "phone, device, iphone, android, tablet, ipad, mobile, lock screen, lockscreen",

  CHARACTER: "character, pc, hero, heroine, oc, =adventurer, persona, alt, statblock",
  CLASS: `
    wizard, rogue, bard, cleric, druid, fighter, paladin, ranger, sorcerer, warlock, barbarian, monk,
    artificer, mage, witch, necromancer, investigator, gunslinger, alchemist, tiefling, elf, dwarf,
    halfling, gnome, orc, dragonborn, aasimar, tabaxi, goliath, drow, warforged, genasi, kobold,
    firbolg, kenku, barb, pally, sorc`,
  MY_CHARACTER: "MY ~ CHARACTER|CLASS",
  STATS: `
    stat, ability scores|score, attribute, class, level, multiclass, subclass, str, dex, con, wis,
    cha, int, strength, dexterity, constitution, intelligence, wisdom, charisma, backstory`,
  SHEET_SITE: `
    dndbeyond, on|from|my|to|with|in|use beyond, beyond sheet|link|character|account|url|profile,
    sheet site|website|link|url, online|digital|external|linked ~ sheet|CHARACTER, pathbuilder,
    another|other|external|different site|website, character builder|site|url, dicecloud, demiplane`,

  ACCOUNT: "account, membership, registration, profile, login",
  PERSONAL_DATA: `
    data, information, personal details|stuff, my details|records, everything about me, my existence,
    everything ~ have|know|store|hold on|about me, trace|traces of me, my stuff|history|everything`,
  PICTURE: `
    picture, photo, avatar, pfp, image, icon, portrait, selfie, headshot, avi, dp, photograph,
    thumbnail, face, mugshot, userpic`,
  LABEL: "label, tag, badge, marker, marked, flag, sign, notice, status, says, stamp, word, shows",
  APP: "app, on here, this site|platform|service|thing|place, in here, your system|servers|database",
};
