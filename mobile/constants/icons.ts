// Solar icons by 480 Design, CC BY 4.0. Imported singly: the package's index adds megabytes.
import { AddCircleIcon } from '@solar-icons/react-native/bold/add-circle';
import { Bag4Icon } from '@solar-icons/react-native/bold/bag-4';
import { BedIcon } from '@solar-icons/react-native/bold/bed';
import { BicyclingIcon } from '@solar-icons/react-native/bold/bicycling';
import { BillListIcon } from '@solar-icons/react-native/bold/bill-list';
import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { BusIcon } from '@solar-icons/react-native/bold/bus';
import { CalendarIcon } from '@solar-icons/react-native/bold/calendar';
import { CameraIcon } from '@solar-icons/react-native/bold/camera';
import { CartLarge2Icon } from '@solar-icons/react-native/bold/cart-large-2';
import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { ChecklistMinimalisticIcon } from '@solar-icons/react-native/bold/checklist-minimalistic';
import { ChefHatIcon } from '@solar-icons/react-native/bold/chef-hat';
import { ClipboardCheckIcon } from '@solar-icons/react-native/bold/clipboard-check';
import { ClockCircleIcon } from '@solar-icons/react-native/bold/clock-circle';
import { CloseCircleIcon } from '@solar-icons/react-native/bold/close-circle';
import { CloudCrossIcon } from '@solar-icons/react-native/bold/cloud-cross';
import { CopyIcon } from '@solar-icons/react-native/bold/copy';
import { CupHotIcon } from '@solar-icons/react-native/bold/cup-hot';
import { DangerCircleIcon } from '@solar-icons/react-native/bold/danger-circle';
import { DocumentTextIcon } from '@solar-icons/react-native/bold/document-text';
import { EyeIcon } from '@solar-icons/react-native/bold/eye';
import { FlagIcon } from '@solar-icons/react-native/bold/flag';
import { ForbiddenCircleIcon } from '@solar-icons/react-native/bold/forbidden-circle';
import { GalleryAddIcon } from '@solar-icons/react-native/bold/gallery-add';
import { GlobalIcon } from '@solar-icons/react-native/bold/global';
import { GpsIcon } from '@solar-icons/react-native/bold/gps';
import { HandHeartIcon } from '@solar-icons/react-native/bold/hand-heart';
import { HandMoneyIcon } from '@solar-icons/react-native/bold/hand-money';
import { HistoryIcon } from '@solar-icons/react-native/bold/history';
import { Home2Icon } from '@solar-icons/react-native/bold/home-2';
import { InfoCircleIcon } from '@solar-icons/react-native/bold/info-circle';
import { KeyboardIcon } from '@solar-icons/react-native/bold/keyboard';
import { LetterIcon } from '@solar-icons/react-native/bold/letter';
import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { Login2Icon } from '@solar-icons/react-native/bold/login-2';
import { Logout2Icon } from '@solar-icons/react-native/bold/logout-2';
import { MapPointIcon } from '@solar-icons/react-native/bold/map-point';
import { MeditationRoundIcon } from '@solar-icons/react-native/bold/meditation-round';
import { MoonSleepIcon } from '@solar-icons/react-native/bold/moon-sleep';
import { Pen2Icon } from '@solar-icons/react-native/bold/pen-2';
import { PhoneRoundedIcon } from '@solar-icons/react-native/bold/phone-rounded';
import { Plane2Icon } from '@solar-icons/react-native/bold/plane-2';
import { PrinterIcon } from '@solar-icons/react-native/bold/printer';
import { QrCodeIcon } from '@solar-icons/react-native/bold/qr-code';
import { QuestionCircleIcon } from '@solar-icons/react-native/bold/question-circle';
import { RestartIcon } from '@solar-icons/react-native/bold/restart';
import { Routing2Icon } from '@solar-icons/react-native/bold/routing-2';
import { ShareIcon } from '@solar-icons/react-native/bold/share';
import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import { ShopIcon } from '@solar-icons/react-native/bold/shop';
import { SmartphoneIcon } from '@solar-icons/react-native/bold/smartphone';
import { SortVerticalIcon } from '@solar-icons/react-native/bold/sort-vertical';
import { SuitcaseTagIcon } from '@solar-icons/react-native/bold/suitcase-tag';
import { TicketSaleIcon } from '@solar-icons/react-native/bold/ticket-sale';
import { TrashBinTrashIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { UndoLeftRoundIcon } from '@solar-icons/react-native/bold/undo-left-round';
import { UserIdIcon } from '@solar-icons/react-native/bold/user-id';
import { UserPlusRoundedIcon } from '@solar-icons/react-native/bold/user-plus-rounded';
import { UserRoundedIcon } from '@solar-icons/react-native/bold/user-rounded';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { VerifiedCheckIcon } from '@solar-icons/react-native/bold/verified-check';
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
import { ArrowRightIcon } from '@solar-icons/react-native/linear/arrow-right';
import { CheckIcon } from '@solar-icons/react-native/linear/check';
import { MagnifierIcon } from '@solar-icons/react-native/linear/magnifier';
import { ScannerIcon } from '@solar-icons/react-native/linear/scanner';

export const icons = {
  activity: BicyclingIcon,
  add: AddCircleIcon,
  agreement: ClipboardCheckIcon,
  alert: DangerCircleIcon,
  arrival: Login2Icon,
  back: AltArrowLeftIcon,
  bag: Bag4Icon,
  bed: BedIcon,
  billing: BillListIcon,
  block: ForbiddenCircleIcon,
  cafe: CupHotIcon,
  calendar: CalendarIcon,
  camera: CameraIcon,
  checkIn: UserPlusRoundedIcon,
  closed: MoonSleepIcon,
  copy: CopyIcon,
  credit: UndoLeftRoundIcon,
  departure: SuitcaseTagIcon,
  directions: Routing2Icon,
  document: DocumentTextIcon,
  done: CheckCircleIcon,
  edit: Pen2Icon,
  expand: AltArrowDownIcon,
  forward: AltArrowRightIcon,
  globe: GlobalIcon,
  grocery: CartLarge2Icon,
  help: QuestionCircleIcon,
  history: HistoryIcon,
  home: Home2Icon,
  hours: ClockCircleIcon,
  info: InfoCircleIcon,
  keyboard: KeyboardIcon,
  lock: LockKeyholeIcon,
  mail: LetterIcon,
  next: ArrowRightIcon,
  noAgreements: ClipboardCheckDuotone,
  noConnection: CloudCrossDuotone,
  noPeople: UsersGroupRoundedDuotone,
  noResults: MagnifierDuotone,
  noVouchers: TicketSaleDuotone,
  offline: CloudCrossIcon,
  other: WidgetIcon,
  payment: HandMoneyIcon,
  people: UsersGroupRoundedIcon,
  person: UserRoundedIcon,
  phone: PhoneRoundedIcon,
  phones: SmartphoneIcon,
  picture: GalleryAddIcon,
  place: MapPointIcon,
  position: GpsIcon,
  preview: EyeIcon,
  print: PrinterIcon,
  privacy: ShieldCheckIcon,
  qr: QrCodeIcon,
  remove: TrashBinTrashIcon,
  report: FlagIcon,
  restaurant: ChefHatIcon,
  retry: RestartIcon,
  scan: ScannerIcon,
  search: MagnifierIcon,
  selectAll: ChecklistMinimalisticIcon,
  send: Plane2Icon,
  share: ShareIcon,
  shop: ShopIcon,
  signOut: Logout2Icon,
  sort: SortVerticalIcon,
  staff: UserIdIcon,
  stop: CloseCircleIcon,
  tick: CheckIcon,
  torch: BoltIcon,
  transport: BusIcon,
  trouble: DangerTriangleDuotone,
  verified: VerifiedCheckIcon,
  voucher: TicketSaleIcon,
  waiting: ClockCircleIcon,
  wallet: WalletMoneyIcon,
  website: GlobalIcon,
  welcome: HandHeartIcon,
  wellness: MeditationRoundIcon,
};

export type IconName = keyof typeof icons;
