import type { Calculator } from '../types';
import { calculateGrade, type GradeInputs, type GradeOutputs } from './calculate';
import { getGradeDrawings } from './drawing';
import { gradeForm } from './form';
import { gradeReport } from './report';

export const gradeCalculator: Calculator<GradeInputs, GradeOutputs> = {
  title: 'Grade',
  requiredChoiceKeys: ['knownPair', 'direction'],
  requiredOutputKeys: ['percent', 'angle'],
  form: gradeForm,
  calculate: calculateGrade,
  report: gradeReport,
  getDrawings: getGradeDrawings,
};
