import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import FormTextField from './FormTextField';

const formatPrice = text => (/^\d+$/.test(text) ? `${text}.00` : null);

const Example = () => {
  const { control } = useForm({ defaultValues: { price: '' } });
  return (
    <FormTextField
      control={control}
      name="price"
      label="Price"
      formatOnBlur={formatPrice}
    />
  );
};

describe('FormTextField on blur', () => {
  it.each([
    ['shows the parsed value', '80', '80.00'],
    ['keeps text that does not parse', '12abc', '12abc'],
  ])('%s', async (_title, typedText, expectedText) => {
    render(<Example />);

    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Price'), typedText),
    );
    await act(async () => fireEvent(screen.getByLabelText('Price'), 'blur'));

    expect(screen.getByLabelText('Price')).toHaveDisplayValue(expectedText);
  });
});
