<h1>Condiciones de uso</h1>
<h2>Información, no asesoría</h2>
<p>Los resultados de Kurso son solo informativos. Los tipos de cambio pueden ser inexactos o estar desactualizados, y tu banco o casa de cambio puede aplicar otros. Comprueba el importe antes de pagar. Nada en Kurso es asesoría financiera.</p>
<h2>Tipos de cambio y alertas</h2>
<p>La actualización de los tipos de cambio, la cobertura de los gráficos y la entrega de las alertas dependen de tu conexión y de los datos disponibles. Una alerta puede llegar tarde o no llegar.</p>
<h2>Premium</h2>
<p>La tienda de aplicaciones cobra la suscripción y la renueva automáticamente, salvo que la canceles al menos 24 horas antes de que termine el periodo. Las cancelaciones y los reembolsos se gestionan en tu cuenta de la tienda. El plan Familiar se comparte mediante la función familiar de la tienda. Cuando Premium termina, tus registros se conservan.</p>
<h2>Tus registros</h2>
<p>Tus carteras solo existen en tu dispositivo y no podemos recuperarlas. Expórtalas para tener una copia de seguridad.</p>
