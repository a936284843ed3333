import AlertCircle from '@mdi/svg/svg/alert-circle.svg';
import ArrowDown from '@mdi/svg/svg/arrow-down.svg';
import ArrowLeft from '@mdi/svg/svg/arrow-left.svg';
import ArrowRight from '@mdi/svg/svg/arrow-right.svg';
import ArrowUp from '@mdi/svg/svg/arrow-up.svg';
import AutoFix from '@mdi/svg/svg/auto-fix.svg';
import BlenderOutline from '@mdi/svg/svg/blender-outline.svg';
import BottleWine from '@mdi/svg/svg/bottle-wine.svg';
import BottleWineOutline from '@mdi/svg/svg/bottle-wine-outline.svg';
import Cancel from '@mdi/svg/svg/cancel.svg';
import CartCheck from '@mdi/svg/svg/cart-check.svg';
import CartOutline from '@mdi/svg/svg/cart-outline.svg';
import CartPlus from '@mdi/svg/svg/cart-plus.svg';
import Check from '@mdi/svg/svg/check.svg';
import CheckCircle from '@mdi/svg/svg/check-circle.svg';
import CheckCircleOutline from '@mdi/svg/svg/check-circle-outline.svg';
import ChevronDown from '@mdi/svg/svg/chevron-down.svg';
import ChevronRight from '@mdi/svg/svg/chevron-right.svg';
import ChevronUp from '@mdi/svg/svg/chevron-up.svg';
import CircleOutline from '@mdi/svg/svg/circle-outline.svg';
import ClockOutline from '@mdi/svg/svg/clock-outline.svg';
import Close from '@mdi/svg/svg/close.svg';
import CloudSyncOutline from '@mdi/svg/svg/cloud-sync-outline.svg';
import Cog from '@mdi/svg/svg/cog.svg';
import CogOutline from '@mdi/svg/svg/cog-outline.svg';
import Compass from '@mdi/svg/svg/compass.svg';
import CompassOutline from '@mdi/svg/svg/compass-outline.svg';
import ContentCopy from '@mdi/svg/svg/content-copy.svg';
import CupOutline from '@mdi/svg/svg/cup-outline.svg';
import Dice5Outline from '@mdi/svg/svg/dice-5-outline.svg';
import DotsVertical from '@mdi/svg/svg/dots-vertical.svg';
import FoodApple from '@mdi/svg/svg/food-apple.svg';
import FoodAppleOutline from '@mdi/svg/svg/food-apple-outline.svg';
import Heart from '@mdi/svg/svg/heart.svg';
import HeartOutline from '@mdi/svg/svg/heart-outline.svg';
import InformationOutline from '@mdi/svg/svg/information-outline.svg';
import Leaf from '@mdi/svg/svg/leaf.svg';
import Lightbulb from '@mdi/svg/svg/lightbulb.svg';
import LightbulbOutline from '@mdi/svg/svg/lightbulb-outline.svg';
import Magnify from '@mdi/svg/svg/magnify.svg';
import Minus from '@mdi/svg/svg/minus.svg';
import MinusCircleOutline from '@mdi/svg/svg/minus-circle-outline.svg';
import NoteEditOutline from '@mdi/svg/svg/note-edit-outline.svg';
import NoteTextOutline from '@mdi/svg/svg/note-text-outline.svg';
import PartyPopper from '@mdi/svg/svg/party-popper.svg';
import PencilOutline from '@mdi/svg/svg/pencil-outline.svg';
import Play from '@mdi/svg/svg/play.svg';
import Plus from '@mdi/svg/svg/plus.svg';
import PlusCircleOutline from '@mdi/svg/svg/plus-circle-outline.svg';
import PotSteamOutline from '@mdi/svg/svg/pot-steam-outline.svg';
import ShareVariantOutline from '@mdi/svg/svg/share-variant-outline.svg';
import Sort from '@mdi/svg/svg/sort.svg';
import SpeedometerSlow from '@mdi/svg/svg/speedometer-slow.svg';
import Star from '@mdi/svg/svg/star.svg';
import StarOutline from '@mdi/svg/svg/star-outline.svg';
import SwapHorizontal from '@mdi/svg/svg/swap-horizontal.svg';
import TimerOutline from '@mdi/svg/svg/timer-outline.svg';
import TrashCanOutline from '@mdi/svg/svg/trash-can-outline.svg';
import TrayArrowDown from '@mdi/svg/svg/tray-arrow-down.svg';
import TrayArrowUp from '@mdi/svg/svg/tray-arrow-up.svg';
import TuneVariant from '@mdi/svg/svg/tune-variant.svg';
import WhiteBalanceSunny from '@mdi/svg/svg/white-balance-sunny.svg';

// Icons are imported one by one because the whole icon font weighs 1.3 MB.
export const ICONS = {
  adapt: AutoFix,
  add: Plus,
  addCircle: PlusCircleOutline,
  alert: AlertCircle,
  avoid: Cancel,
  back: ArrowLeft,
  bar: BottleWine,
  barOutline: BottleWineOutline,
  blender: BlenderOutline,
  cart: CartOutline,
  cartAdd: CartPlus,
  cartCheck: CartCheck,
  check: Check,
  checkCircle: CheckCircle,
  checkCircleOutline: CheckCircleOutline,
  chevronDown: ChevronDown,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  circle: CircleOutline,
  clock: ClockOutline,
  close: Close,
  copy: ContentCopy,
  delete: TrashCanOutline,
  dice: Dice5Outline,
  difficulty: SpeedometerSlow,
  discover: Compass,
  discoverOutline: CompassOutline,
  down: ArrowDown,
  edit: PencilOutline,
  export: TrayArrowUp,
  filter: TuneVariant,
  forward: ArrowRight,
  glass: CupOutline,
  heart: Heart,
  heartOutline: HeartOutline,
  import: TrayArrowDown,
  info: InformationOutline,
  ingredients: FoodApple,
  ingredientsOutline: FoodAppleOutline,
  leaf: Leaf,
  minus: Minus,
  more: DotsVertical,
  note: NoteTextOutline,
  noteEdit: NoteEditOutline,
  party: PartyPopper,
  play: Play,
  pot: PotSteamOutline,
  removeCircle: MinusCircleOutline,
  search: Magnify,
  settings: Cog,
  settingsOutline: CogOutline,
  share: ShareVariantOutline,
  sort: Sort,
  star: Star,
  starOutline: StarOutline,
  sun: WhiteBalanceSunny,
  swap: SwapHorizontal,
  sync: CloudSyncOutline,
  timer: TimerOutline,
  tips: Lightbulb,
  tipsOutline: LightbulbOutline,
  up: ArrowUp,
};
