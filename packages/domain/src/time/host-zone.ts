/** Read before the shipped zone rules replace `Intl.DateTimeFormat`, which then would say UTC. */
export const hostZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
