import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Film from 'lucide-react-native/icons/film';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GlassWater from 'lucide-react-native/icons/glass-water';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import Target from 'lucide-react-native/icons/target';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../primitives/Icon';

// Records store these keys, so a key must never be renamed.
const iconCatalog = {
  tag: Tag,
  utensils: Utensils,
  'shopping-basket': ShoppingBasket,
  'shopping-bag': ShoppingBag,
  coffee: Coffee,
  'tram-front': TramFront,
  car: Car,
  plane: Plane,
  fuel: Fuel,
  house: House,
  zap: Zap,
  wifi: Wifi,
  smartphone: Smartphone,
  receipt: Receipt,
  ticket: Ticket,
  film: Film,
  music: Music,
  'gamepad-2': Gamepad2,
  gift: Gift,
  shirt: Shirt,
  baby: Baby,
  'paw-print': PawPrint,
  'heart-pulse': HeartPulse,
  pill: Pill,
  dumbbell: Dumbbell,
  footprints: Footprints,
  bike: Bike,
  'glass-water': GlassWater,
  apple: Apple,
  moon: Moon,
  sun: Sun,
  brain: Brain,
  'book-open': BookOpen,
  'graduation-cap': GraduationCap,
  pencil: Pencil,
  languages: Languages,
  sprout: Sprout,
  briefcase: Briefcase,
  wallet: Wallet,
  banknote: Banknote,
  'piggy-bank': PiggyBank,
  landmark: Landmark,
  'credit-card': CreditCard,
  users: Users,
  repeat: Repeat,
  target: Target,
  heart: Heart,
  star: Star,
} satisfies Record<string, IconComponent>;

export type CatalogIconName = keyof typeof iconCatalog;

export const catalogIconNames = Object.keys(iconCatalog) as CatalogIconName[];

/** Returns the icon stored as `name`, or `fallback` for an unknown name. */
export function getCatalogIcon(
  name: string | null | undefined,
  fallback: IconComponent = Tag,
): IconComponent {
  const catalogName = catalogIconNames.find((candidate) => candidate === name);
  return catalogName ? iconCatalog[catalogName] : fallback;
}
