export { ZoneScreen as default } from "@/features/settings/zone-screen";
