// Each name is listed, since with `export *` the web app would run every one of these modules at launch.
export { type Action, Banner } from "./banner";
export { type Bar, BarChart } from "./bar-chart";
export { Button, IconButton } from "./button";
export { Chip, FilterChip } from "./chip";
export { Checkbox, type ChoiceProps, Mark, type Option, RadioList, Segmented } from "./choice";
export { Ends } from "./ends";
export { errorMessage } from "./error-message";
export { Figures } from "./figures";
export { fonts, useFontsReady } from "./fonts";
export {
  FormDecimal,
  FormMoment,
  FormSegmented,
  FormSelect,
  FormSubmit,
  FormSwitch,
  FormText,
} from "./form/bound-fields";
export {
  type ChoiceFieldProps,
  SegmentedField,
  SelectField,
  SwitchField,
  type SwitchFieldProps,
  Toggle,
} from "./form/choice-fields";
export {
  Field,
  FieldNote,
  type FieldProps,
  PickerField,
  useFieldStyles,
  type ValueProps,
} from "./form/field";
export { FieldPair } from "./form/field-pair";
export { MomentField, type MomentFieldProps } from "./form/moment-field";
export { DecimalField, type DecimalFieldProps, TextField, type TextFieldProps } from "./form/text-field";
export { type Form, useForm } from "./form/use-form";
export {
  clockText,
  countText,
  dateText,
  distanceText,
  durationText,
  instantText,
  moneyText,
  numberText,
  rangeText,
  rateText,
  timesText,
  timeText,
  today,
} from "./format";
export { GestureRoot } from "./gestures/gesture-root";
export { GLIDE_MS } from "./gestures/swipe";
export { Follower, Swipeable, useReducedMotion } from "./gestures/swipeable";
export { type Glyph, Icon } from "./icon";
export { Key } from "./key";
export { Later, painted } from "./later";
export { deviceTimeZone, LOCALE, USES_24_HOURS } from "./locale";
export { LongList, useLongList } from "./long-list";
export { OptionSheet } from "./option-sheet";
export { Pager, usePages } from "./pager";
export { Card, Plate } from "./plate";
export { ProgressBar } from "./progress-bar";
export { Row } from "./row";
export { Screen, ScreenFrame } from "./screen";
export { Section, SectionHeading } from "./section";
export { Confirm, ConfirmDiscard, Sheet } from "./sheet";
export { Stack } from "./stack";
export { EmptyState, Failed, Loading } from "./states";
export { type Column, Table } from "./table";
export { Text, textStyles } from "./text";
export {
  type Color,
  type Colors,
  FLAT,
  radius,
  size,
  space,
  TONES,
  type Tone,
  themedStyles,
  useColors,
  useLargeText,
  useWide,
} from "./theme";
export { ToastHost, toast, toastError, useToastsAbove } from "./toast";
export { Touchable } from "./touchable";
export { Wordmark } from "./wordmark";
