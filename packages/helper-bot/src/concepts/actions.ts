/** The many ways to say each thing that people do in the app. */
export const actions = {
  CREATE: `
    create, make, add, new, build, set up, setup, start, put up|in|together, write, enter, input,
    fill in|out, type in, draft, register, whip up, spin up, submit, record, log, roll|rolled up`,
  CHANGE: `
    change, edit, update, modify, alter, adjust, tweak, fix, correct, revise, amend, rewrite, redo,
    reword, swap, switch, replace, rename, customize, manage, set, reset, redesign, retitle`,
  MORE_OR_FEWER: `
    add, increase, raise, bump, lower, reduce, decrease, shrink, expand, extend, shorten, lengthen,
    cut, more, fewer, less, extra, another, longer, shorter, bigger, smaller, limit, cap, drop`,
  REMOVE: `
    delete, remove, erase, wipe, get rid, nuke, purge, destroy, scrap, trash, discard, ditch, axe,
    take down|off|away, takedown, clear, scrub, deletion, removal, yeet, bin, eliminate, obliterate,
    expunge, kill, dump, drop, suppress, cancellate, be rid, burn, torch, vaporize, annihilate`,
  CANCEL: `
    cancel, cancellation, undo, revoke, retract, rescind, take|pull back, take it back, reverse,
    recall, unsend, abort, call off, void, revert, unsubmit, pull, yank, scratch, nix, annul,
    annulate, renounce, nullify, invalidate, take away`,
  SWITCH_OFF: `
    turn|switch|shut|toggle ~ off, disable, stop, mute, silence, deactivate, opt out, no more,
    go away, quiet, pause, snooze, unsubscribe, hush, shush, suppress, turn ~ down`,
  SWITCH_ON: "turn|switch|toggle ~ on, enable, unmute, opt in, allow",
  JOIN: `
    join, apply, sign ~ up for|to, signup for, hop|jump in|into|on|onto, enroll, enrol, enlist,
    be|become part|member of, register for, get in on, put ~ name|myself in|down|forward|on,
    throw ~ hat|name, sit in|at, come aboard, request|ask ~ SEAT,
    grab|claim|take|snag|reserve|book|get|secure|nab|score|land|want ~ SEAT, want in, count me in,
    deal me in, sign me up, volunteer, rsvp, audition, try out for, tag along,
    express|show|register ~ interest, get|be added|invited to, let me in|play, add me|myself to,
    enter GAME, subscribe to|in|for, inscribe, sign for|on, ask|asking for ~ SEAT, be considered,
    candidate myself, dibs, put in for, sign up from|as, have|fill|occupy ~ SEAT, =like ~ SEAT,
    offer myself, get involved, get ~ invite, shoot my shot, toss ~ hat|name, raise my hand,
    make ~ bid, to|i play in GAME, enter in|into|to GAME, =like|want one of ~ SEAT,
    =get|getting in|into|onto, to|can|i candidate for|to, postulate, register ~ as player,
    enroll|enrol myself, put myself up|forward, present myself, sign myself, inscription,
    submit|propose|nominate|suggest myself, enrollment, enrolment,
    gain ~ admittance|admission|entry, get on ~ list|roster, shot|chance at ~ SEAT, give me ~ SEAT,
    lock ~ in, ask in, be in ~ parties|games|campaigns, become [a] player, get yourself into|in,
    =participate, participating, take part, want|like|love to be in GAME, slide into GAME,
    get ~ to consider me, be added, be in it`,
  APPLIED: `
    applied, signed up for|to, asked|requested to join|play, requested ~ SEAT,
    sent|submitted|made ~ APPLICATION, put in ~ APPLICATION, threw ~ hat, asked for|about ~ SEAT,
    tried to join, after applying, put ~ name in|down|forward, wrote in for|to,
    put ~ myself forward, expressed interest, i ~ requested, sent ~ GM ~ request, signed on|up with,
    i ~ signed up for, i|have put in for, sent my pitch|intro|name|candidature`,
  LEAVE: `
    quit, exit, drop|bow|back|pull|opt|duck|dip|tap|peace|walk out, bail, resign, dropout,
    step away|down|back|out|aside, walk away, get ~ out of, unjoin, depart, abandon, part ways,
    want out, count me out, get out $, get me out|off, stop playing,
    remove|drop|kick|delete|unenroll myself, please|you remove|drop me, disband,
    give|free up my SEAT, vacate, forfeit, relinquish, withdraw, withdrawal, drop from, peace out,
    bounce from, nope out, excuse myself, bow|get out of, walk from, take my leave, extricate,
    cut ties, ghost ~ PARTY, break up with, retire from, be removed|released|excused from,
    go out from|of, dip !into, i am out $, =leave, leaving, ragequit, rage quit, ditch ~ GAME|one,
    get me out of, desist, get off ~ roster|list|GAME, stop with ~ GAME, no longer playing|play in,
    drop GAME, retire my APPLICATION, take me out|off, take myself out|off,
    end|stop|cancel|terminate my participation|membership-in|involvement, peacing out, dipping,
    bouncing, noping out, ^ remove|drop me, give up my SEAT, unsubscribe from GAME, let one go,
    turn down a GAME, not ~ able to keep playing, i|have left !my-APPLICATION|me|on-read`,
  HOST: `
    host, run, gm, dm, organize, referee, lead, narrate, facilitate, storytell, put together,
    put on, refereed, be behind ~ screen, get behind ~ screen, master, conduct a`,
  PUBLISH: `
    post, publish, advertise, list, promote, announce, put up|out, put ~ up, throw up, pitch, offer,
    submit, share, upload, launch`,
  ACCEPT: `
    accept, approve, admit, let ~ in|into|join, say yes, greenlight, green light, approval,
    acceptance, take on`,
  DECLINE: `
    decline, reject, deny, refuse, turn ~ down|away, say no, rejection, pass on, dismiss, veto,
    denial`,
  DECIDED: `
    accepted, approved, declined, rejected, denied, refused, turned ~ down|away, picked, chosen,
    selected, admitted, passed over, waitlisted, said yes|no to me`,
  KICK: `
    kick, boot, remove, drop, eject, expel, throw ~ out, get rid, uninvite, evict, oust, cut, fire,
    take ~ out|off, yeet, dismiss, replace, unaccept, bounce, toss, show ~ the door, send ~ packing,
    give ~ the boot, let ~ go, part ways with, sack, banish, exclude, kik, has to go`,
  REVIEW: `
    review, go|look|sort|read|sift through, look at|over, see, view, read, check, vet, screen, pick,
    choose, select, manage, handle, respond, answer, decide, find, show, where, list, process`,
  LOOK_FOR: `
    find, look|search|hunt ~ for, search, browse, seek, discover, explore, recommend, suggest, lf,
    show me, recommendation, suggestion, hook me up, match me, point me, scout, in the market for`,
  CONTACT: `
    message, contact, talk|speak|write|chat to|with, reach, text, get in touch, get ~ hold of,
    ahold, hit ~ up, whisper, inbox, pm, communicate, send|drop|shoot|leave ~ MESSAGE|line|word,
    ping, say hi|hello|hey to, reply|respond to, write, get back to, correspond with`,
  TALK: `
    talk, chat, speak, message, discuss, communicate, coordinate, converse, text, write,
    say hi|hello, hang out, introduce myself, plan, tell, reach, contact, announce, confer, banter,
    strategize, chatting, natter, keep in touch, catch up, organize`,
  SEND: `
    send, go through|out, deliver, get through|out, transmit, never|not went|left, leave my phone,
    going $, go $, going out|through`,
  IMPORT: `
    import, pull, bring ~ over|in|across, transfer, port, link, connect, hook ~ up, fetch, paste,
    copy ~ over|from, carry ~ over, come over|across|through, migrate, integrate, integration,
    relink, reimport, unlink, refresh, reload`,
  WEAR: `
    wear, equip, unequip, activate, put|turn ~ on, take ~ off, display, show off, use, switch, swap,
    select, pick, choose`,
  EARN: "earn, unlock, win, award, reward, grant, gift, given, gave, buy, qualify, revoke",
  PAY: `
    pay, premium, subscription, subscribe, pro version|plan|tier, upgrade, purchase, buy, paid,
    money, free version`,
  TAP: "tap, click, press, hit, push, open, =follow",
  LOGIN: `
    login, log|sign|logging|signing me|back|myself in|into, logged|signed in|into, authenticate,
    get ~ into|in-to my ACCOUNT, get back in|into, access ~ ACCOUNT,
    let|letting me into|in|in-to my ACCOUNT, enter [in|into|to] my ACCOUNT, enter|open APP with`,
  SIGNED_UP: `
    signed up !for|to, signup, sign up !for|to, signing up !for|to, register !for, registration,
    made|created|opened|new|set-up|making|creating ~ account, joined ~ app|site`,
};
