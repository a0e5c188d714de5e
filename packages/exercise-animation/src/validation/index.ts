export { describeJoints } from './describeJoints';
export { findViolations } from './findViolations';
