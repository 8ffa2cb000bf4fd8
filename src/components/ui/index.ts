export { CourtIllustration, HeaderBackground, NetcordMark, Stripes } from "./Artwork";
export { Avatar, ClubLogo } from "./Avatar";
export { Badge, CountBadge, type BadgeTone } from "./Badge";
export { Button, IconButton } from "./Button";
export { Card, CardRow, Entrance, ListCard, Section, SectionLabel } from "./Card";
export { Chip, ChipGroup, SegmentedControl, type Option } from "./Chips";
export { FormTextField, FormValue } from "./Form";
export { Header, HeaderFrame, TabHeader } from "./Header";
export { Icon, type IconName } from "./Icon";
export { ListRow, SwitchRow } from "./ListRow";
export { PagedList } from "./PagedList";
export { DateTimeField, SelectField, Stepper } from "./Pickers";
export { Footer, Screen, ScrollBody, useRefreshControl } from "./Screen";
export { ActionSheet, Sheet, type SheetAction, type SheetProps } from "./Sheet";
export {
  CardsSkeleton,
  EmptyState,
  ErrorState,
  QueryContent,
  RowsSkeleton,
  Skeleton,
  SkeletonBlock,
} from "./States";
export { TabBar, type Tab } from "./TabBar";
export { Text } from "./Text";
export { Field, Input, SearchField, TextField, type TextFieldProps } from "./TextField";
export { ToastHost } from "./ToastHost";
export { Touchable } from "./Touchable";
export { useSheet } from "./useSheet";
