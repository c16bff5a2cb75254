import merge from 'lodash/merge'
import debits from './debits'
import finder from './finder'
import opening from './opening'
import payroll from './payroll'

export default merge({}, debits, finder, opening, payroll)
