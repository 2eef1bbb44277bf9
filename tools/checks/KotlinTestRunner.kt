import java.lang.reflect.InvocationTargetException
import java.lang.reflect.Method
import java.lang.reflect.Modifier
import kotlin.system.exitProcess

private fun findTests(className: String): List<Method> =
    Class
        .forName(className)
        .declaredMethods
        .filter { Modifier.isPublic(it.modifiers) && !it.isSynthetic && it.parameterCount == 0 }
        .ifEmpty { error("$className has no public top-level function without parameters") }

private fun runTest(test: Method): Boolean =
    try {
        test.invoke(null)
        true
    } catch (exception: InvocationTargetException) {
        System.err.println("${test.declaringClass.name}: ${test.name}: ${exception.cause}")
        false
    }

/** Runs each public top-level function of the file classes in `classNames` as one test. */
fun main(classNames: Array<String>) {
    val results = classNames.flatMap(::findTests).map(::runTest)
    println("${results.count { it }} of ${results.size} Kotlin tests passed")
    exitProcess(if (results.all { it }) 0 else 1)
}
