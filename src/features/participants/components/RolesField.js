import xor from 'lodash/xor';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Row } from '../../../components/Row';
import { RoleChoices } from '../../roster/components/RoleChoices';

export function RolesField({ value: roleIds, onChange, error }) {
  return (
    <FieldFrame label="Event roles" error={error}>
      <Row isWrapping>
        <RoleChoices roleIds={roleIds} onToggle={roleId => onChange(xor(roleIds, [roleId]))} />
      </Row>
    </FieldFrame>
  );
}
