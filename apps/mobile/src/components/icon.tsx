import type { IconWeight } from "phosphor-react-native";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { CompassIcon } from "phosphor-react-native/src/icons/Compass";
import { DiceFiveIcon } from "phosphor-react-native/src/icons/DiceFive";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { FunnelIcon } from "phosphor-react-native/src/icons/Funnel";
import { GearIcon } from "phosphor-react-native/src/icons/Gear";
import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { MonitorIcon } from "phosphor-react-native/src/icons/Monitor";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { RobotIcon } from "phosphor-react-native/src/icons/Robot";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { SwordIcon } from "phosphor-react-native/src/icons/Sword";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, colors, sizes } from "@/constants/theme";

// Imported one by one: the package's index would double the bundle.
const ICONS = {
  arrowClockwise: ArrowClockwiseIcon,
  arrowDown: ArrowDownIcon,
  arrowLeft: ArrowLeftIcon,
  calendarBlank: CalendarBlankIcon,
  caretDown: CaretDownIcon,
  caretRight: CaretRightIcon,
  chatCircle: ChatCircleIcon,
  chatsCircle: ChatsCircleIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  clock: ClockIcon,
  compass: CompassIcon,
  diceFive: DiceFiveIcon,
  dotsThree: DotsThreeIcon,
  envelopeSimple: EnvelopeSimpleIcon,
  eye: EyeIcon,
  eyeSlash: EyeSlashIcon,
  flag: FlagIcon,
  funnel: FunnelIcon,
  gear: GearIcon,
  globe: GlobeIcon,
  image: ImageIcon,
  info: InfoIcon,
  link: LinkIcon,
  magnifyingGlass: MagnifyingGlassIcon,
  monitor: MonitorIcon,
  paperPlaneRight: PaperPlaneRightIcon,
  pencilSimple: PencilSimpleIcon,
  plus: PlusIcon,
  prohibit: ProhibitIcon,
  pushPin: PushPinIcon,
  robot: RobotIcon,
  shieldCheck: ShieldCheckIcon,
  signOut: SignOutIcon,
  sword: SwordIcon,
  trash: TrashIcon,
  tray: TrayIcon,
  userCircle: UserCircleIcon,
  users: UsersIcon,
  warningCircle: WarningCircleIcon,
  wifiSlash: WifiSlashIcon,
  x: XIcon,
};

export type IconName = keyof typeof ICONS;

type Props = {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
  weight?: IconWeight;
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = "md", color = "secondary", weight }: Props): ReactNode {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={sizes.icon[size]} color={colors[color]} weight={weight} />
    </View>
  );
}
