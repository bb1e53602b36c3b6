import {
  AddNumberIllustration,
  HistoryIllustration,
  ImportIllustration,
  InternalCodeIllustration,
  OfflineIllustration,
  OrderIllustration,
  QuickCallIllustration,
  SharedLoginIllustration,
} from './illustrations/phoneBook';
import type { Topic } from './types';

export const NUMBER_TOPICS: Topic[] = [
  {
    title: 'Make a call',
    icon: 'phone',
    Illustration: QuickCallIllustration,
    steps: [
      'Each checklist shows up to four of your numbers for that emergency. Tap one, or [All] for the whole [Phone Book].',
      'Check the name and number, then tap [Call]. An extension is dialed for you after a pause.',
      'On a device that cannot call, dial from another phone or tap [Copy].',
    ],
  },
  {
    title: 'Add a number',
    icon: 'phone-plus',
    Illustration: AddNumberIllustration,
    steps: [
      'In [Phone Book], tap [Add number], or [Add] if it is your first.',
      'Fill in [Label] and [Number], and pick a [Category]. A blood bank or code team then shows on the checklists that need it.',
      'To show it first on a checklist, pick that one under [Linked checklists].',
      'Tap [Save].',
    ],
  },
  {
    title: 'Edit and reorder',
    icon: 'swap-vertical',
    Illustration: OrderIllustration,
    steps: [
      'In [Phone Book], tap [Edit]. Tap a number to change it, or its trash can to delete it.',
      'Drag a handle to move a number, or tap its arrows for [Up], [Down], [To top] and [To bottom].',
      'Tap [Done].',
    ],
    note: 'A search field appears once the list is longer than the screen.',
  },
  {
    title: 'House phone codes',
    icon: 'deskphone',
    Illustration: InternalCodeIllustration,
    steps: [
      'A code such as 55 or *99 works only from a hospital phone. Enter it under [House phone code] when you add a number.',
      'No outside line? Leave [Number] empty.',
      'Tap the entry to see the code in large print, and dial it on a house phone. The app never dials it.',
    ],
  },
];

export const SHARING_TOPICS: Topic[] = [
  {
    title: 'Shared login',
    icon: 'hospital-building',
    Illustration: SharedLoginIllustration,
    steps: [
      'Get your unit’s login from your educator or manager. Tap [Sign in] at the end of the [Phone Book].',
      'The unit’s numbers arrive marked [Shared], and update by themselves.',
      'To add one for everybody, pick [Shared] under [Who sees it]. A [Personal] number stays on this device.',
      'If someone changed a number while you were editing it, you see both versions. [Save mine] replaces theirs.',
    ],
    note: 'Changing or deleting a shared number affects every device on the login.',
  },
  {
    title: 'Work offline',
    icon: 'cloud-off-outline',
    tone: 'warning',
    Illustration: OfflineIllustration,
    steps: [
      'Checklists, timers and personal numbers need no connection.',
      'Shared numbers stay on the device. [Last updated] tells you how old they are.',
      'To change a shared number, wait until you are back online.',
    ],
    note: 'A call still needs phone service. Without it, use a hospital phone.',
  },
  {
    title: 'Import a list',
    icon: 'file-import-outline',
    Illustration: ImportIllustration,
    steps: [
      'Save an Excel or CSV file with the headings Name and Phone.',
      'Signed in, open [Phone Book] and tap [Edit], [Import], then [Choose file]. An empty phone book shows [Import] right away.',
      'Read the preview, check any changed numbers you want replaced, and confirm with the button at the bottom.',
      'Fix any unreadable rows in the file and import it again. Duplicates are skipped.',
    ],
    note: 'Imported numbers are shared with the unit. An import never deletes a number.',
  },
  {
    title: 'History and restore',
    icon: 'restore',
    Illustration: HistoryIllustration,
    steps: [
      'Signed in and online, open [Phone Book] and tap [Edit], then [History] to see each shared number that was added, edited or deleted.',
      'Tap [Restore] on a deleted number, or [Restore earlier version] on an edited one, and confirm.',
    ],
  },
];
