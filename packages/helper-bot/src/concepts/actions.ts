/** The many ways to say each thing that people do in the app. */
export const actions = {
  CREATE: `
    create, make, add, new, build, set up, setup, start, put up|in|together, write, enter, input,
    fill in|out, type in, draft, register, whip up, spin up, submit`,
  CHANGE: `
    change, edit, update, modify, alter, adjust, tweak, fix, correct, revise, amend, rewrite, redo,
    reword, swap, switch, replace, rename, customize, manage, set, reset, redesign, retitle`,
  MORE_OR_FEWER: `
    add, increase, raise, bump, lower, reduce, decrease, shrink, expand, extend, shorten, lengthen,
    cut, more, fewer, less, extra, another, longer, shorter, bigger, smaller, limit, cap, drop`,
  REMOVE: `
    delete, remove, erase, wipe, get rid, nuke, purge, destroy, scrap, trash, discard, ditch, axe,
    take down|off|away, takedown, clear, scrub, deletion, removal, yeet, bin, eliminate, obliterate,
    expunge, kill, dump, drop`,
  CANCEL: `
    cancel, cancellation, undo, revoke, retract, rescind, take|pull back, take it back, reverse,
    recall, unsend, abort, call off, void, revert, unsubmit, pull, yank, scratch, nix`,
  SWITCH_OFF: `
    turn|switch|shut|toggle ~ off, disable, stop, mute, silence, deactivate, opt out, no more,
    go away, quiet, pause, snooze, unsubscribe, hush, shush, suppress, turn ~ down`,
  SWITCH_ON: "turn|switch|toggle ~ on, enable, unmute, opt in, allow",
  JOIN: `
    join, apply, sign ~ up for|to, signup for, get in|into|onto, hop|jump in|into|on|onto, enroll,
    enrol, enlist, take part, participate, be|become part|member of, register for, get in on,
    put ~ name|myself in|down|forward|on, throw ~ hat|name, play in|at, sit in|at, come aboard,
    request|ask ~ SEAT, grab|claim|take|snag|reserve|book|get|secure|nab|score|land|want ~ SEAT,
    want in, count me in, deal me in, sign me up, volunteer, rsvp, audition, try out for, tag along,
    express|show|register ~ interest, get|be added|invited to, let me in|play, add me|myself to`,
  APPLIED: `
    applied, signed up for|to, asked|requested to join|play, put in for, requested ~ SEAT,
    sent|submitted|made ~ APPLICATION, put in ~ APPLICATION, threw ~ hat, asked for|about ~ SEAT,
    tried to join, after applying, put ~ name in|down|forward`,
  LEAVE: `
    leave, quit, exit, drop|bow|back|pull|opt|duck|dip|tap|peace|walk out, bail, resign, dropout,
    step away|down|back|out|aside, walk away, get ~ out of, unjoin, depart, abandon, part ways,
    want out, count me out, get out $, get me out|off, take myself|me out|off, stop playing,
    remove|drop|kick|delete|unenroll myself, ^ remove|drop|take me, please|you remove|drop me, disband,
    give|free up my SEAT, vacate, forfeit, relinquish, withdraw, withdrawal`,
  HOST: `
    host, run, gm, dm, organize, referee, lead, narrate, facilitate, storytell, put together,
    put on`,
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
    selected, admitted, passed over, waitlisted`,
  KICK: `
    kick, boot, remove, drop, eject, expel, throw ~ out, get rid, uninvite, evict, oust, cut, fire,
    take ~ out|off, yeet, dismiss, replace, unaccept, bounce, toss`,
  REVIEW: `
    review, go|look|sort|read|sift through, look at|over, see, view, read, check, vet, screen, pick,
    choose, select, manage, handle, respond, answer, decide, find, show, where, list, process`,
  LOOK_FOR: `
    find, look|search|hunt ~ for, search, browse, seek, discover, explore, recommend, suggest, lf,
    show me, recommendation, suggestion, hook me up, match me, point me, scout, in the market for`,
  CONTACT: `
    message, contact, talk|speak|write|chat to|with, reach, text, get in touch, get ~ hold of, ahold,
    hit ~ up, whisper, inbox, pm, communicate, send|drop|shoot|leave ~ MESSAGE|line|word, ping,
    say hi|hello|hey to, reply|respond to, write, get back to`,
  TALK: `
    talk, chat, speak, message, discuss, communicate, coordinate, converse, text, write, say hi|hello,
    hang out, introduce myself, plan, tell, reach, contact, announce`,
  SEND: "send, go through|out, deliver, get through|out, transmit",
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
  TAP: "tap, click, press, hit, push, open, follow",
  LOGIN: `
    login, log|sign|logging|signing me|back|myself in|into, logged|signed in|into, authenticate,
    get ~ into|in-to my ACCOUNT, get back in|into, access ~ ACCOUNT`,
  SIGNED_UP: `
    signed up !for|to, signup, sign up !for|to, signing up !for|to, register !for, registration,
    made|created|opened|new|set-up|making|creating ~ account, joined ~ app|site`,
};
