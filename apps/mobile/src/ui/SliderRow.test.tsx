import { fireEvent, render, screen } from '@testing-library/react-native';
import { SliderRow } from './SliderRow';

function renderSlider() {
  const onChange = jest.fn();
  render(
    <SliderRow
      label="Speed"
      value={1}
      range={{ min: 0, max: 2, step: 0.1 }}
      formatValue={String}
      onChange={onChange}
    />,
  );
  return { slider: screen.getByLabelText('Speed'), onChange };
}

test('reports a drag once, when it ends', () => {
  const { slider, onChange } = renderSlider();

  fireEvent(slider, 'slidingStart', 1);
  fireEvent(slider, 'valueChange', 0.9);
  fireEvent(slider, 'slidingComplete', 0.800000011920929);

  expect(onChange.mock.calls).toEqual([[0.8]]);
});

test("reports a screen reader's adjustment, which has no drag", () => {
  const { slider, onChange } = renderSlider();

  fireEvent(slider, 'valueChange', 1.1);

  expect(onChange.mock.calls).toEqual([[1.1]]);
});
