<h1>Política de privacidad</h1>
<p>Kurso no tiene cuentas. Nunca te pedimos tu nombre, correo ni teléfono.</p>
<h2>Lo que se queda en tu dispositivo</h2>
<p>Tus carteras, los importes que conviertes, tus fotos y tu voz nunca llegan a nuestro servidor. Los precios y la voz se reconocen en el dispositivo.</p>
<h2>Lo que guarda nuestro servidor</h2>
<ul>
<li>El hash de un identificador aleatorio que la app crea al instalarse.</li>
<li>Si usas alertas: las alertas, tu idioma, tu zona horaria y el token de notificaciones del dispositivo. Las notificaciones pasan por el servicio de Apple o de Google. El registro de cada notificación se borra a los 14 días.</li>
<li>Si te suscribes: el plan, su vencimiento y el número de transacción de la tienda. Nunca vemos tus datos de pago.</li>
<li>Si permites los datos de uso: qué funciones se usaron y cuándo. Nunca incluyen importes y se borran a los 90 días.</li>
</ul>
<p>Para limitar abusos, conservamos tu dirección de red hasta dos horas desde que la app guarda algo en nuestro servidor por primera vez o comprueba una suscripción. No se vincula a tu instalación. También contamos con qué frecuencia guarda cambios cada instalación, y no conservamos ese recuento por más tiempo. No mostramos anuncios ni vendemos datos.</p>
<h2>Tus opciones</h2>
<p>Puedes desactivar los datos de uso en Ajustes cuando quieras. «Borrar mis datos del servidor», también en Ajustes, elimina al instante tu identificador, tus alertas, los datos de notificaciones y los datos de uso. Hasta entonces los conservamos, salvo donde se indica un plazo. El registro de una suscripción se mantiene, ya sin vínculo con tu instalación, para reconocer renovaciones y reembolsos.</p>
