import type { TransferPair } from '@domain-manager/core/transfers/transfer-schemas';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';

export function PairFields({ form }: { form: SchemaForm<{ items: TransferPair[] }> }): ReactNode {
  const { items } = form.values;
  return (
    <>
      {items.map((_, index) => {
        const suffix = index === 0 ? '' : ` ${index + 1}`;
        return (
          <Card key={index}>
            <FormTextField
              {...VERBATIM_INPUT_PROPS}
              form={form}
              name={`items[${index}].name`}
              label={`Domain name${suffix}`}
              placeholder="example.com"
              inputMode="url"
            />
            <FormTextField
              {...VERBATIM_INPUT_PROPS}
              monospace
              form={form}
              name={`items[${index}].authCode`}
              label={`Auth code${suffix}`}
            />
            {items.length > 1 && (
              <Row>
                <Button
                  variant="link"
                  label="Remove"
                  accessibilityLabel={`Remove name ${index + 1}`}
                  onPress={() => void form.api.removeFieldValue('items', index)}
                />
              </Row>
            )}
          </Card>
        );
      })}
      <Row>
        <Button
          icon={Plus}
          label="Add another name"
          onPress={() => form.api.pushFieldValue('items', { name: '', authCode: '' })}
        />
      </Row>
    </>
  );
}
