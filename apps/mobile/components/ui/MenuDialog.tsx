import { AppDialog, type AppDialogProps } from './AppDialog';
import type { GlyphName } from './Glyph';
import { ListRow } from './ListRow';
import { Rows } from './RowGroup';

export interface MenuChoice {
  label: string;
  detail?: string;
  icon: GlyphName;
  danger?: boolean;
  onPress: () => void;
}

interface MenuDialogProps extends Pick<AppDialogProps, 'title' | 'body' | 'onClose'> {
  choices: (MenuChoice | false)[];
}

/** A short list of things to do. It closes before the chosen one is done. */
export function MenuDialog({ choices, ...dialog }: MenuDialogProps) {
  return (
    <AppDialog flush {...dialog}>
      <Rows>
        {choices
          .filter((choice) => choice !== false)
          .map(({ label, detail, icon, danger, onPress }) => (
            <ListRow
              key={label}
              title={label}
              detail={detail}
              icon={icon}
              tone={danger ? 'danger' : undefined}
              trailing={null}
              onPress={() => {
                dialog.onClose();
                onPress();
              }}
            />
          ))}
      </Rows>
    </AppDialog>
  );
}
