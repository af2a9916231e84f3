import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactNode } from 'react';
import { areViewListsEqual, describeFields, type FormState } from '../../utils/forms/describeFields';
import type { FieldGroup } from '../../utils/forms/fields';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Text } from '../controls/Text';
import { FieldList, type ChangeFieldHandler, type FieldListProps } from './FieldList';

interface FormGroupsProps {
  groups: FieldGroup[];
  form: FormState;
  onChange: ChangeFieldHandler;
  /** Shown between the main groups and "More options". */
  children?: ReactNode;
}

/** A card per group. Advanced groups start open when one of their fields was changed, and open when one has an issue. */
export function FormGroups({ groups, form, onChange, children }: FormGroupsProps): ReactNode {
  const advancedGroups = groups.filter(group => group.isAdvanced);
  const advancedKeys = advancedGroups.flatMap(group => group.fields.map(field => field.key));
  const [isExpanded, setIsExpanded] = useState(() => advancedKeys.some(key => key in form.values));
  if (!isExpanded && form.issues.some(issue => advancedKeys.includes(issue.path.split('.')[0] ?? ''))) {
    setIsExpanded(true);
  }

  const renderGroup = (group: FieldGroup): ReactNode => (
    <GroupCard
      key={groups.indexOf(group)}
      title={group.title}
      views={describeFields(group.fields, form)}
      onChange={onChange}
    />
  );
  return (
    <>
      {groups.filter(group => !group.isAdvanced).map(renderGroup)}
      {children}
      {advancedGroups.length > 0 && <ExpandButton isExpanded={isExpanded} onChange={setIsExpanded} />}
      {isExpanded && advancedGroups.map(renderGroup)}
    </>
  );
}

const ExpandButton = memo(function ExpandButton({
  isExpanded,
  onChange,
}: {
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}): ReactNode {
  return (
    <Button
      label={isExpanded ? 'Fewer options' : 'More options'}
      icon={isExpanded ? ChevronUp : ChevronDown}
      onPress={() => onChange(!isExpanded)}
    />
  );
});

const GroupCard = memo(
  function GroupCard({ title, views, onChange }: FieldListProps & { title?: string }): ReactNode {
    return (
      views.length > 0 && (
        <Card>
          {title ? (
            <Text variant="heading" role="heading">
              {title}
            </Text>
          ) : null}
          <FieldList views={views} onChange={onChange} />
        </Card>
      )
    );
  },
  (previous, next) => previous.onChange === next.onChange && areViewListsEqual(previous.views, next.views),
);
