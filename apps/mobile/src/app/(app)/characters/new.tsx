export { NewCharacterScreen as default } from "@/features/characters/character-screens";
