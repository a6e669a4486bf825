import {
  createNotFoundRefusal,
  includesSearchText,
  STUDENT_PAGE_SIZE,
  type Clock,
  type Page,
  type ParsedRouteInput,
  type Student,
  type StudentDetail,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { createPage, decodeCursor, START_KEYSET } from '../database/cursor.ts';
import { Database } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { toProgress } from './progress-query.ts';
import { getStudentStatement, listStudentsStatement, toStudent } from './student-query.ts';

@Injectable()
export class StudentsService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async listStudents(
    instructorId: string,
    { q, cursor }: ParsedRouteInput<'listStudents'>['query'],
  ): Promise<Page<Student>> {
    const { sortKey, id } = decodeCursor(cursor) ?? START_KEYSET;
    // Names are matched here, because case and accent folding in SQL depends on the database locale.
    const limit = q ? null : STUDENT_PAGE_SIZE + 1;
    const values = [instructorId, new Date(this.clock.now()), sortKey, id, limit];
    const rows = await this.database.runStatement(listStudentsStatement, values);
    const matches = q ? rows.filter(({ name }) => includesSearchText(name ?? '', q)) : rows;
    return createPage(matches, STUDENT_PAGE_SIZE, toStudent);
  }

  async getStudent(instructorId: string, learnerId: string): Promise<StudentDetail> {
    const values = [instructorId, new Date(this.clock.now()), learnerId];
    const [row] = await this.database.runStatement(getStudentStatement, values);
    if (!row) throw createNotFoundRefusal('student');
    return { ...toStudent(row), ...toProgress(row) };
  }
}
