/** The many ways to name the people and things in the app. */
export const things = {
  GM: `
    gm, dm, storyteller, keeper, referee, =host, narrator, organizer, warden, the master,
    game runner, loremaster, mc, gamemistress, judge`,
  PLAYER: `
    player, member, adventurers, newbie, newcomer, participant, attendee, murderhobo, no show,
    powergamer, munchkin, rules lawyer, flake`,
  PERSON: `
    someone, anyone, person, people, user, PLAYER, guy, girl, dude, friend, buddy, folks, stranger,
    man, woman, lady, bloke, kid, teammate, partner, individual, others, gentleman, fellow, chap,
    gal, lad, bro, fella, companion`,
  THEM: "him, her, them, he, she, they",
  OTHERS: `
    someone, someones, elses, another|other user|users|player|person|member|people, their, his,
    this guy|user|person|player|dude|gm|dm|girl|account, a user|guy|stranger|player|member`,
  STAFF: `
    mod, moderator, moderation, admin, administrator, staff, support team, customer service|support,
    real person|human, human, dev, developer, someone|person in charge, safety team, helpdesk,
    who moderates|polices, moderater`,

  GAME: `
    game, campaign, table, oneshot, adventure, chronicle, westmarch, LISTING, party, group, lfg,
    rpg, ttrpg, module, one off, playgroup, lobby`,
  LISTING: `
    listing, posting, my|a|the|this|that|our|lfg|lfp|game|campaign|new|old post|posts,
    my|a|an|the announce|announcement, my notice`,
  PARTY: `
    party, group, table, campaign, team, crew, squad, game, guild, gang, fellowship, partymates,
    tablemates, groupmates, teammates, companions, comrades, the|our|my company, troupe, coterie,
    warband, cohort`,
  MY_GAME:
    "MY GAME, MY SYSTEM|TONE|WEEKDAY|old|current|other|weekly|new|first|last|open [SYSTEM] GAME",
  OWN_LISTING: `
    MY ~ listing|post|posting|lfg|lfp, GAME I ~ posted|made|created|listed|run|host|published|put-up,
    MY ~ GAME ad|advert|advertisement, I posted|listed|published|put-up ~ GAME, already posted,
    after|once ~ posting|publishing|posted|published, existing|posted|published GAME`,
  AS_GM: `
    i am gm|dm|=host|storyteller|keeper, as gm|dm|=host|storyteller|keeper, gm|dm here, OWN_LISTING,
    i [am] run|host|gm|dm, my players|applicants`,
  SEAT: `
    seat, spot, slot, space, opening, vacancy, chair, room for, position,
    a|my|the|one|open|free|last|your|his|her|their|that place, places, my place`,
  APPLICATION: `
    application, request, submission, join request, signups, my app|apps to|for|was|got|still,
    my apps, candidature, candidacy, petition, my submission|bid|entry|inscription, my pitch to,
    demand to join, solicitation, my demand, on|about|of my app $`,
  APPLICANT: `
    applicant, petitioner, hopefuls, candidates, the|a|my|this|new|any|each|one candidate,
    prospective|potential|pending|interested|waiting PLAYER|people,
    who|that ~ applied|applying|applies|signed-up|requested,
    PERSON [has|have|had|is|are|who|that] applied|applying|applies, did|has anyone|someone apply,
    who|PERSON ~ want|ask|request to join|play, PERSON ~ want in, PERSON who ~ want ~ JOIN|enter,
    COUNT|many|some PERSON ~ want ~ join, PERSON ~ waiting on|for me|my,
    waiting on|for me to ACCEPT|decide|answer|respond, in ~ queue|line for MY_GAME,
    people|PLAYER|ones i ~ DECIDED, incoming ~ APPLICATION, join requests,
    applications|requests waiting, applications to go|review|read|check|answer, new|any apps,
    apps for MY_GAME, any interest, bites, bitten, takers`,
  SESSION: "session, game night|day, gamenight, meetup, get together, partida",
  FEED: `
    board, search results, home page|screen, homepage, main page|screen,
    the|my|your|in|on|game feed, ^ feed, game list, list of games|campaigns`,
  DETAIL: `
    title, description, tone, tag, system, platform, details, blurb, summary, recurrence, frequency,
    duration, session length, genre, vtt, pitch, length of ~ SESSION, particulars`,
  SEAT_COUNT: `
    seat, slot, spots, player count|limit|cap, party|group|table size, capacity, headcount,
    number|amount of players|people, max|maximum players`,
  PLAY_STYLE: `
    beginner, newbie, newbies, noob, new player, casual, weekly, biweekly, monthly, online,
    homebrew, long term, sandbox, lgbt, lgbtq, queer, friendly, fantasy, sci fi, scifi, voice,
    text based, play by post, pbp, in person, osr, roleplay, rp, combat, spooky, scary, funny,
    chill, veteran, superhero, western, steampunk, noir, pirate, post apocalyptic, lighthearted,
    relaxed, story|narrative driven|focused|heavy, drop in, short term, ongoing, adult, 18,
    kid friendly, low|high level, space opera, urban fantasy, old school, crunchy, rules light|lite,
    fortnightly`,

  MESSAGE: "message, text, note, reply, comment, what I ~ typed|wrote|sent|said|type|write|send",
  CHAT: `
    chat, conversation, chatroom, channel, thread, room, messages, messaging, discussion, messenger,
    common room, group space, forum, server for`,
  EMAIL: "email, mail, inbox, gmail, outlook, hotmail, yahoo, mailbox, icloud, protonmail",
  LINK: "link, url, hyperlink",
  INTERNET: `
    internet, wifi, signal, reception, connection, network, connectivity, mobile|cell|cellular data,
    no|bad|lost|lose|poor service|data|bars, coverage, 4g, 5g, lte, hotspot, out of data, net,
    connexion, broadband, bandwidth, vpn, wireless, airplane mode, data mobile, without data,
    the server|servers`,
  PHONE: "phone, device, iphone, android, tablet, ipad, mobile, lock screen, lockscreen",

  CHARACTER: `
    character, pc, hero, heroine, oc, =adventurer, persona, alt, statblock, personage, charac,
    player character`,
  CLASS: `
    wizard, rogue, bard, cleric, druid, fighter, paladin, ranger, sorcerer, warlock, barbarian,
    monk, artificer, mage, witch, necromancer, investigator, gunslinger, alchemist, tiefling, elf,
    dwarf, halfling, gnome, orc, dragonborn, aasimar, tabaxi, goliath, drow, warforged, genasi,
    kobold, firbolg, kenku, barb, pally, sorc, magic user, thief, assassin, swashbuckler, champion,
    oracle, summoner, magus, sorceress, knight, warrior, healer, netrunner, half elf|orc, kindred,
    lizardfolk, goblin, bugbear, hobgoblin, tortle, changeling, blorbo`,
  MY_CHARACTER: "MY ~ CHARACTER|CLASS",
  STATS: `
    stat, ability scores|score, attribute, class, level, multiclass, subclass, str, dex, con, wis,
    cha, int, strength, dexterity, constitution, intelligence, wisdom, charisma, backstory`,
  SHEET_SITE: `
    dndbeyond, on|from|my|to|with|in|use beyond, beyond sheet|link|character|account|url|profile,
    sheet site|website|link|url, online|digital|external|linked ~ sheet|CHARACTER, pathbuilder,
    another|other|external|different site|website, character builder|site|url, dicecloud, demiplane,
    mythweavers, myth weavers, hero lab, herolab, another|other app`,

  ACCOUNT: "account, membership, registration, profile, login",
  PERSONAL_DATA: `
    data, information, personal details|stuff, my details|records, everything about me,
    my existence, everything ~ have|know|store|hold on|about me, trace|traces of me,
    my stuff|history|everything, my particulars|personal, your records|database|servers, datas`,
  PICTURE: `
    picture, photo, avatar, pfp, image, icon, portrait, selfie, headshot, avi, dp, photograph,
    thumbnail, face, mugshot, userpic, camera roll, gallery, silhouette, likeness, foto,
    profile art`,
  LABEL: "label, tag, badge, marker, marked, flag, sign, notice, status, says, stamp, word, shows",
  APP: "app, on here, this site|platform|service|thing|place, in here, your system|servers|database",
  ADVENTURE: `
    curse of strahd, strahd, ravenloft, barovia, phandelver, lost mine|mines, lmop, waterdeep,
    dragon heist, avernus, icewind dale, frostmaiden, tomb of annihilation, saltmarsh, witchlight,
    storm kings, eberron, spelljammer, planescape, dragonlance, faerun, forgotten realms,
    wildemount, vecna, kingmaker, abomination vaults, nyarlathotep, dungeon crawl, megadungeon,
    critical role, dimension 20, pbta, numenera, cypher, mausritter, vaesen, cairn, troika,
    ironsworn, deadlands, paranoia, werewolf, fabula ultima, draw steel, adnd`,
};
