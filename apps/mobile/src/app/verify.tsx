export { VerifyScreen as default } from "@/features/auth/verify-screen";
