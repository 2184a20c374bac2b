// Solar icons by 480 Design, CC BY 4.0. Imported singly: the package's index adds megabytes.
import { Bag4Icon } from '@solar-icons/react-native/bold/bag-4';
import { BedIcon } from '@solar-icons/react-native/bold/bed';
import { BicyclingIcon } from '@solar-icons/react-native/bold/bicycling';
import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { BusIcon } from '@solar-icons/react-native/bold/bus';
import { CalendarIcon } from '@solar-icons/react-native/bold/calendar';
import { CameraIcon } from '@solar-icons/react-native/bold/camera';
import { CartLarge2Icon } from '@solar-icons/react-native/bold/cart-large-2';
import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { ChefHatIcon } from '@solar-icons/react-native/bold/chef-hat';
import { ClipboardCheckIcon } from '@solar-icons/react-native/bold/clipboard-check';
import { ClockCircleIcon } from '@solar-icons/react-native/bold/clock-circle';
import { CloseCircleIcon } from '@solar-icons/react-native/bold/close-circle';
import { CloudCrossIcon } from '@solar-icons/react-native/bold/cloud-cross';
import { CupHotIcon } from '@solar-icons/react-native/bold/cup-hot';
import { DangerCircleIcon } from '@solar-icons/react-native/bold/danger-circle';
import { GalleryAddIcon } from '@solar-icons/react-native/bold/gallery-add';
import { GlobalIcon } from '@solar-icons/react-native/bold/global';
import { GpsIcon } from '@solar-icons/react-native/bold/gps';
import { Home2Icon } from '@solar-icons/react-native/bold/home-2';
import { InfoCircleIcon } from '@solar-icons/react-native/bold/info-circle';
import { KeyboardIcon } from '@solar-icons/react-native/bold/keyboard';
import { LetterIcon } from '@solar-icons/react-native/bold/letter';
import { Login2Icon } from '@solar-icons/react-native/bold/login-2';
import { Logout2Icon } from '@solar-icons/react-native/bold/logout-2';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { MeditationRoundIcon } from '@solar-icons/react-native/bold/meditation-round';
import { Pen2Icon } from '@solar-icons/react-native/bold/pen-2';
import { PhoneRoundedIcon } from '@solar-icons/react-native/bold/phone-rounded';
import { QrCodeIcon } from '@solar-icons/react-native/bold/qr-code';
import { RestartIcon } from '@solar-icons/react-native/bold/restart';
import { ShareIcon } from '@solar-icons/react-native/bold/share';
import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import { ShopIcon } from '@solar-icons/react-native/bold/shop';
import { TicketSaleIcon } from '@solar-icons/react-native/bold/ticket-sale';
import { TrashBinTrashIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { UserPlusRoundedIcon } from '@solar-icons/react-native/bold/user-plus-rounded';
import { UserRoundedIcon } from '@solar-icons/react-native/bold/user-rounded';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { WalletMoneyIcon } from '@solar-icons/react-native/bold/wallet-money';
import { WidgetIcon } from '@solar-icons/react-native/bold/widget';
import { ClipboardCheckIcon as ClipboardCheckDuotone } from '@solar-icons/react-native/bold-duotone/clipboard-check';
import { CloudCrossIcon as CloudCrossDuotone } from '@solar-icons/react-native/bold-duotone/cloud-cross';
import { DangerTriangleIcon as DangerTriangleDuotone } from '@solar-icons/react-native/bold-duotone/danger-triangle';
import { MagnifierIcon as MagnifierDuotone } from '@solar-icons/react-native/bold-duotone/magnifier';
import { TicketSaleIcon as TicketSaleDuotone } from '@solar-icons/react-native/bold-duotone/ticket-sale';
import { UsersGroupRoundedIcon as UsersGroupRoundedDuotone } from '@solar-icons/react-native/bold-duotone/users-group-rounded';
import { AltArrowDownIcon } from '@solar-icons/react-native/linear/alt-arrow-down';
import { AltArrowLeftIcon } from '@solar-icons/react-native/linear/alt-arrow-left';
import { AltArrowRightIcon } from '@solar-icons/react-native/linear/alt-arrow-right';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import { ScannerIcon } from '@solar-icons/react-native/linear/scanner';

export const icons = {
  activity: BicyclingIcon,
  agreement: ClipboardCheckIcon,
  alert: DangerCircleIcon,
  arrival: Login2Icon,
  back: AltArrowLeftIcon,
  bag: Bag4Icon,
  bed: BedIcon,
  cafe: CupHotIcon,
  calendar: CalendarIcon,
  camera: CameraIcon,
  checkIn: UserPlusRoundedIcon,
  done: CheckCircleIcon,
  edit: Pen2Icon,
  expand: AltArrowDownIcon,
  forward: AltArrowRightIcon,
  globe: GlobalIcon,
  grocery: CartLarge2Icon,
  home: Home2Icon,
  info: InfoCircleIcon,
  keyboard: KeyboardIcon,
  mail: LetterIcon,
  noAgreements: ClipboardCheckDuotone,
  noConnection: CloudCrossDuotone,
  noPeople: UsersGroupRoundedDuotone,
  noResults: MagnifierDuotone,
  noVouchers: TicketSaleDuotone,
  offline: CloudCrossIcon,
  other: WidgetIcon,
  people: UsersGroupRoundedIcon,
  person: UserRoundedIcon,
  phone: PhoneRoundedIcon,
  picture: GalleryAddIcon,
  place: MapPointIcon,
  position: GpsIcon,
  privacy: ShieldCheckIcon,
  qr: QrCodeIcon,
  remove: TrashBinTrashIcon,
  restaurant: ChefHatIcon,
  retry: RestartIcon,
  scan: ScannerIcon,
  search: MagnifierIcon,
  share: ShareIcon,
  shop: ShopIcon,
  signOut: Logout2Icon,
  stop: CloseCircleIcon,
  torch: BoltIcon,
  transport: BusIcon,
  trouble: DangerTriangleDuotone,
  voucher: TicketSaleIcon,
  waiting: ClockCircleIcon,
  wallet: WalletMoneyIcon,
  wellness: MeditationRoundIcon,
};

export type IconName = keyof typeof icons;
