import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Gift from 'lucide-react-native/icons/gift';
import Globe from 'lucide-react-native/icons/globe';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
	alert: CircleAlert,
	answered: Sparkles,
	arrow: ArrowRight,
	arrowUp: ArrowUp,
	back: ChevronLeft,
	bell: Bell,
	block: Ban,
	call: Phone,
	candle: Flame,
	chart: ChartColumn,
	check: Check,
	clock: Clock,
	close: X,
	compose: PenLine,
	copy: Copy,
	delete: Trash,
	dove: Bird,
	edit: Pencil,
	export: Share,
	flower: Flower2,
	gift: Gift,
	goal: Target,
	help: LifeBuoy,
	hide: EyeOff,
	import: Download,
	info: Info,
	journal: BookOpen,
	language: Languages,
	link: ExternalLink,
	lock: Lock,
	mail: Mail,
	minus: Minus,
	moon: Moon,
	more: Ellipsis,
	next: ChevronRight,
	offline: CloudOff,
	palette: Palette,
	phone: Smartphone,
	plus: Plus,
	pray: HandHeart,
	privacy: Shield,
	public: Globe,
	report: Flag,
	restore: RotateCcw,
	rhythm: Sunrise,
	rules: ScrollText,
	search: Search,
	settings: Settings,
	star: Star,
	terms: FileText,
	undo: Undo2,
	unlock: LockOpen,
	worried: HeartHandshake,
};

export type IconName = keyof typeof ICONS;
