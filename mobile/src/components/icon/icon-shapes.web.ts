import type { IconNode } from 'lucide';
import add from 'lucide/dist/esm/icons/plus.mjs';
import remove from 'lucide/dist/esm/icons/minus.mjs';
import close from 'lucide/dist/esm/icons/x.mjs';
import check from 'lucide/dist/esm/icons/check.mjs';
import chevronLeft from 'lucide/dist/esm/icons/chevron-left.mjs';
import chevronRight from 'lucide/dist/esm/icons/chevron-right.mjs';
import chevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import chevronUp from 'lucide/dist/esm/icons/chevron-up.mjs';
import more from 'lucide/dist/esm/icons/ellipsis.mjs';
import plans from 'lucide/dist/esm/icons/clipboard-list.mjs';
import history from 'lucide/dist/esm/icons/rotate-ccw-clock.mjs';
import dashboard from 'lucide/dist/esm/icons/chart-line.mjs';
import feed from 'lucide/dist/esm/icons/users.mjs';
import settings from 'lucide/dist/esm/icons/settings.mjs';
import long from 'lucide/dist/esm/icons/arrow-up-right.mjs';
import short from 'lucide/dist/esm/icons/arrow-down-right.mjs';
import swap from 'lucide/dist/esm/icons/arrow-up-down.mjs';
import target from 'lucide/dist/esm/icons/crosshair.mjs';
import stop from 'lucide/dist/esm/icons/hand.mjs';
import activate from 'lucide/dist/esm/icons/play.mjs';
import percent from 'lucide/dist/esm/icons/percent.mjs';
import bookmark from 'lucide/dist/esm/icons/bookmark.mjs';
import star from 'lucide/dist/esm/icons/star.mjs';
import edit from 'lucide/dist/esm/icons/pencil.mjs';
import note from 'lucide/dist/esm/icons/text-align-start.mjs';
import duplicate from 'lucide/dist/esm/icons/copy.mjs';
import deleteIcon from 'lucide/dist/esm/icons/trash.mjs';
import cancel from 'lucide/dist/esm/icons/ban.mjs';
import undo from 'lucide/dist/esm/icons/undo-2.mjs';
import refresh from 'lucide/dist/esm/icons/rotate-cw.mjs';
import share from 'lucide/dist/esm/icons/share.mjs';
import save from 'lucide/dist/esm/icons/download.mjs';
import upload from 'lucide/dist/esm/icons/file-up.mjs';
import image from 'lucide/dist/esm/icons/image.mjs';
import search from 'lucide/dist/esm/icons/search.mjs';
import calendar from 'lucide/dist/esm/icons/calendar.mjs';
import chart from 'lucide/dist/esm/icons/trending-up.mjs';
import eye from 'lucide/dist/esm/icons/eye.mjs';
import eyeOff from 'lucide/dist/esm/icons/eye-off.mjs';
import lock from 'lucide/dist/esm/icons/lock.mjs';
import shield from 'lucide/dist/esm/icons/shield-check.mjs';
import publicIcon from 'lucide/dist/esm/icons/globe.mjs';
import info from 'lucide/dist/esm/icons/info.mjs';
import warning from 'lucide/dist/esm/icons/triangle-exclamation-point.mjs';
import error from 'lucide/dist/esm/icons/circle-exclamation-point.mjs';
import success from 'lucide/dist/esm/icons/circle-check.mjs';
import cloud from 'lucide/dist/esm/icons/cloud.mjs';
import offline from 'lucide/dist/esm/icons/wifi-off.mjs';
import person from 'lucide/dist/esm/icons/circle-user.mjs';
import follow from 'lucide/dist/esm/icons/user-plus.mjs';
import handle from 'lucide/dist/esm/icons/at-sign.mjs';
import mail from 'lucide/dist/esm/icons/mail.mjs';
import passkey from 'lucide/dist/esm/icons/key-round.mjs';
import signOut from 'lucide/dist/esm/icons/log-out.mjs';
import server from 'lucide/dist/esm/icons/server.mjs';
import wallet from 'lucide/dist/esm/icons/wallet.mjs';
import currency from 'lucide/dist/esm/icons/banknote.mjs';
import plusMinus from 'lucide/dist/esm/icons/diff.mjs';
import tag from 'lucide/dist/esm/icons/tag.mjs';
import setup from 'lucide/dist/esm/icons/layers.mjs';
import split from 'lucide/dist/esm/icons/split.mjs';
import income from 'lucide/dist/esm/icons/circle-dollar-sign.mjs';
import fee from 'lucide/dist/esm/icons/receipt-text.mjs';
import filter from 'lucide/dist/esm/icons/list-filter.mjs';
import table from 'lucide/dist/esm/icons/table.mjs';
import file from 'lucide/dist/esm/icons/file-text.mjs';
import importIcon from 'lucide/dist/esm/icons/import.mjs';
import review from 'lucide/dist/esm/icons/message-square-text.mjs';
import correct from 'lucide/dist/esm/icons/wrench.mjs';
import clock from 'lucide/dist/esm/icons/clock.mjs';
import fit from 'lucide/dist/esm/icons/minimize-2.mjs';
import exit from 'lucide/dist/esm/icons/arrow-right-to-line.mjs';
import install from 'lucide/dist/esm/icons/square-plus.mjs';
import device from 'lucide/dist/esm/icons/smartphone.mjs';
import journal from 'lucide/dist/esm/icons/book.mjs';
import update from 'lucide/dist/esm/icons/circle-arrow-up.mjs';
import select from 'lucide/dist/esm/icons/list-checks.mjs';
import type { IconName } from './icon-names';

/** Each icon in a browser, imported singly: the symbol font that Android uses is a megabyte to download. */
export const ICON_SHAPES: Record<IconName, IconNode> = {
  add,
  remove,
  close,
  check,
  back: chevronLeft,
  chevronLeft,
  chevronRight,
  chevronDown,
  chevronUp,
  more,
  plans,
  history,
  dashboard,
  feed,
  settings,
  long,
  short,
  swap,
  target,
  stop,
  activate,
  percent,
  bookmark,
  star,
  edit,
  note,
  duplicate,
  delete: deleteIcon,
  cancel,
  undo,
  refresh,
  share,
  save,
  upload,
  image,
  search,
  calendar,
  chart,
  eye,
  eyeOff,
  lock,
  shield,
  public: publicIcon,
  info,
  warning,
  error,
  success,
  cloud,
  offline,
  person,
  follow,
  handle,
  mail,
  passkey,
  signOut,
  server,
  wallet,
  currency,
  plusMinus,
  tag,
  setup,
  split,
  income,
  fee,
  filter,
  table,
  file,
  import: importIcon,
  review,
  correct,
  clock,
  fit,
  exit,
  install,
  device,
  journal,
  update,
  select,
};
