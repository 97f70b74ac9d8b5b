import { DEFAULT_SETTINGS } from '../browser/settings';

const Control = ({ name, label, options, selectedValue, onChange }) => (
  <div className="control" role="group" aria-label={label}>
    <span>{label}</span>
    <div className="options">
      {Object.entries(options).map(([optionLabel, value]) => (
        <button
          key={optionLabel}
          className={value === DEFAULT_SETTINGS[name] ? 'default' : undefined}
          aria-pressed={value === selectedValue}
          onClick={() => onChange({ [name]: value })}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  </div>
);

const ControlSection = ({ title, controls, values, onChange }) => (
  <section>
    <h2>{title}</h2>
    {controls
      .filter(({ server }) => !server || server === values.server)
      .map(control => (
        <Control
          key={control.name}
          {...control}
          selectedValue={values[control.name]}
          onChange={onChange}
        />
      ))}
  </section>
);

export default ControlSection;
