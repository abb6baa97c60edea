export { VerifyPendingScreen as default } from "@/features/auth/verify-pending-screen";
