import { useState } from 'react';
import { listFieldSummaries } from '../../db/fieldSummaries';
import { filterFieldsByFarm } from '../../domain/fieldList';
import { listDistinctNames } from '../../domain/names';
import { formatReportTitle } from '../../domain/reportFormat';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useTranslator } from '../../providers/translator';
import { createFarmPdf, createResultsCsv } from './files/farmFiles';
import { useReportJob } from './useReportJob';

const FORMATS = {
  pdf: { kindKey: 'reports.farmReport', createFile: createFarmPdf },
  csv: { kindKey: 'reports.resultsTable', createFile: createResultsCsv },
};

export function useFieldSummaries() {
  return useScreenQuery(listFieldSummaries);
}

/** Holds the choice of farm (null for all fields) and format, and the job that reports it. */
export function useFarmReport({ allFields, initialFarmName }) {
  const { t } = useTranslator();
  const [farmName, setFarmName] = useState(initialFarmName);
  const [format, setFormat] = useState('pdf');

  const fields = filterFieldsByFarm(allFields, farmName);
  const { kindKey, createFile } = FORMATS[format];
  const job = useReportJob({
    title: formatReportTitle(t(kindKey), farmName ?? t('reports.allFields')),
    content: { fields, farmName },
    createFile,
  });

  return {
    farmNames: listDistinctNames(allFields.map((field) => field.farmName)),
    farmName,
    setFarmName,
    fieldCount: fields.length,
    format,
    setFormat,
    job,
  };
}
