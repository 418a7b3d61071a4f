import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet, SheetScrollView } from './Sheet';

/**
 * A menu in a sheet, which closes when an action is chosen.
 * `actions` is `[{ label, description, icon, tone, isSelected, isDisabled, onPress }]`.
 */
export function ActionSheet({ title, subtitle, actions, onClose }) {
  function handleActionPress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <SheetScrollView>
        <ListGroup isInset>
          {actions.map(action => (
            <ListRow
              key={action.label}
              role={action.isSelected === undefined ? 'button' : 'radio'}
              aria-checked={action.isSelected}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.tone}
              trailing={action.isSelected && <Icon name="check" color="accentText" />}
              isDisabled={action.isDisabled}
              onPress={() => handleActionPress(action)}
            />
          ))}
        </ListGroup>
      </SheetScrollView>
    </Sheet>
  );
}
