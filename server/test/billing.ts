export { setPlan, setTrialStart } from '../../dev/server/plans';
